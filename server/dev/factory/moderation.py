from datetime import timedelta

from dev.factory.bookings import BookingFactory
from wellmet.auth.sign_in import hash_email
from wellmet.events.models import Event
from wellmet.moderation.models import Block, EvidenceMessage, Report, ReportReason
from wellmet.users.models import Gender, User


class ModerationFactory(BookingFactory):
    async def create_block(self, *, blocker: User, blocked: User, **columns: object) -> Block:
        defaults = {"blocker_id": blocker.id, "blocked_id": blocked.id, "created_at": self.now}
        return await self.save_row(Block(**(defaults | columns)))

    async def create_report(
        self,
        *,
        reporter: User | None = None,
        reported: User | None = None,
        event: Event | None = None,
        **columns: object,
    ) -> Report:
        """Create an open report from the picks grid, without the block that accompanies it."""
        reporter = reporter or await self.create_attendee()
        reported = reported or await self.create_attendee(first_name="Tom", gender=Gender.MAN)
        event = event or await self.create_event(starts_at=self.now - timedelta(hours=5))
        defaults = {
            "reporter_id": reporter.id,
            "reported_id": reported.id,
            "reported_email_hash": hash_email(self.context.settings, reported.email),
            "event_id": event.id,
            "reason": ReportReason.HARASSMENT,
            "note": "",
            "created_at": self.now,
        }
        return await self.save_row(Report(**(defaults | columns)))

    async def create_evidence_thread(
        self, *, report: Report, texts: list[str]
    ) -> list[EvidenceMessage]:
        """Store texts as report's thread. Senders alternate, starting with the reported user."""
        messages = [
            EvidenceMessage(
                report_id=report.id,
                sequence=index + 1,
                is_from_reported=index % 2 == 0,
                text=text,
                sent_at=report.created_at - timedelta(minutes=7 * (len(texts) - index)),
            )
            for index, text in enumerate(texts)
        ]
        return [await self.save_row(message) for message in messages]
