"""The seed's reports and audit log."""

from datetime import timedelta

from dev.factory import Factory
from wellmet.audit.models import AuditAction, AuditEntry
from wellmet.events.models import Event
from wellmet.matching.models import MatchState
from wellmet.moderation.models import Report, ReportReason, ReportResolution
from wellmet.users.models import User

REPORTED_THREAD = [
    "Great to meet you. Drink tomorrow?",
    "Thanks, you too! I'm busy this week though",
    "Come on. Where do you work? I could wait outside",
    "I'd rather you didn't",
    "Why are you being like this? Answer me",
]


async def create_reports(
    factory: Factory, *, events: dict[str, Event], people: dict[str, User]
) -> None:
    staff, now = people["Hannah"], factory.now

    async def create_report(
        reporter_name: str, reported_name: str, *, age: timedelta, **columns: object
    ) -> Report:
        reporter, reported = people[reporter_name], people[reported_name]
        await factory.create_block(blocker=reporter, blocked=reported, created_at=now - age)
        return await factory.create_report(
            reporter=reporter, reported=reported, created_at=now - age, **columns
        )

    async def create_audit_entry(action: AuditAction, user: User, *, age: timedelta) -> None:
        await factory.save_row(
            AuditEntry(actor_id=staff.id, action=action, user_id=user.id, created_at=now - age)
        )

    event = events["matched_last_week"]
    match = await factory.create_match(
        event=event,
        user=people["Zara"],
        other_user=people["Owen"],
        created_at=event.matching_closed_at,
        state=MatchState.BLOCKED,
    )
    chat_report = await create_report(
        "Zara",
        "Owen",
        age=timedelta(hours=5),
        event=event,
        match_id=match.id,
        note="He won't take no for an answer, and now he's asking where I work.",
    )
    await factory.create_evidence_thread(report=chat_report, texts=REPORTED_THREAD)

    await create_report(
        "Ash",
        "Owen",
        age=now - event.ends_at,
        event=event,
        reason=ReportReason.OTHER,
        note="A bit pushy at the bar. Probably nothing.",
        resolution=ReportResolution.DISMISSED,
        resolved_at=now - timedelta(days=2),
        resolved_by_id=staff.id,
    )
    await create_report(
        "Sofia",
        "Sam",
        age=timedelta(minutes=40),
        event=events["picks_open"],
        reason=ReportReason.FAKE,
        note="The photo doesn't look like the person I met.",
    )

    for user in people.values():
        if user.early_access:
            await create_audit_entry(AuditAction.EARLY_ACCESS_GRANTED, user, age=timedelta(days=9))
    await create_audit_entry(AuditAction.REPORT_DISMISSED, people["Owen"], age=timedelta(days=2))
