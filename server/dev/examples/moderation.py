from dataclasses import replace

from dev.examples.catalogue import Catalogue
from dev.examples.factory import ExampleFactory
from dev.examples.requests import Example
from wellmet.audit.models import AuditAction, AuditEntry
from wellmet.matching.matches import get_other_user_id
from wellmet.moderation.jobs import REPORT_RETENTION

catalogue = Catalogue()


@catalogue.add_routes("POST /reports")
async def arrange_report_creation(factory: ExampleFactory) -> Example:
    await factory.create_rows(factory.create_staff)
    user = await factory.create_user_with_history()
    match = await factory.create_chat(user=user)
    report = {
        "reportedId": get_other_user_id(match, user.id),
        "matchId": match.id,
        "reason": "harassment",
        "note": "Would not take no for an answer.",
    }
    return Example(await factory.create_token(user=user), body=report)


@catalogue.add_routes("POST /matches/{match_id}/block")
async def arrange_block(factory: ExampleFactory) -> Example:
    user = await factory.create_user_with_history()
    match = await factory.create_chat(user=user)
    return Example(await factory.create_token(user=user), path={"match_id": match.id})


@catalogue.add_routes("GET /staff/reports", "GET /staff/reports/open-count")
async def arrange_report_queue(factory: ExampleFactory) -> Example:
    await factory.create_rows(factory.create_report)
    return Example(await factory.create_staff_token())


@catalogue.add_routes("GET /staff/reports/{report_id}", "GET /staff/reports/{report_id}/messages")
async def arrange_report(factory: ExampleFactory) -> Example:
    report = await factory.create_report(reported=await factory.create_user_with_history())
    await factory.create_evidence_thread(report=report, texts=["Hello"] * factory.row_count)
    return Example(await factory.create_staff_token(), path={"report_id": report.id})


@catalogue.add_routes("POST /staff/reports/{report_id}/resolve")
async def arrange_resolution(factory: ExampleFactory) -> Example:
    return replace(await arrange_report(factory), body={"resolution": "suspended"})


@catalogue.add_routes("GET /staff/users")
async def arrange_member_search(factory: ExampleFactory) -> Example:
    await factory.create_rows(factory.create_attendee, first_name="Wren")
    return Example(await factory.create_staff_token(), query={"search": "wre"})


@catalogue.add_routes("GET /staff/users/{user_id}", "POST /staff/users/{user_id}/suspend")
async def arrange_member(factory: ExampleFactory) -> Example:
    user = await factory.create_user_with_history()
    return Example(await factory.create_staff_token(), path={"user_id": user.id})


@catalogue.add_routes("PATCH /staff/users/{user_id}")
async def arrange_member_update(factory: ExampleFactory) -> Example:
    return replace(await arrange_member(factory), body={"earlyAccess": True, "role": "staff"})


@catalogue.add_routes("POST /staff/users/{user_id}/reinstate")
async def arrange_suspended_member(factory: ExampleFactory) -> Example:
    user = await factory.create_attendee(suspended_at=factory.now)
    await factory.create_rows(factory.create_report, reported=user)
    return Example(await factory.create_staff_token(), path={"user_id": user.id})


@catalogue.add_routes("GET /staff/users/{user_id}/audit-entries")
async def arrange_audit_log(factory: ExampleFactory) -> Example:
    user = await factory.create_attendee()
    action = AuditAction.EARLY_ACCESS_GRANTED
    for actor in await factory.create_rows(factory.create_staff):
        await factory.save_row(
            AuditEntry(actor_id=actor.id, action=action, user_id=user.id, created_at=factory.now)
        )
    return Example(await factory.create_staff_token(), path={"user_id": user.id})


@catalogue.add_job("purge_old_reports")
async def arrange_old_reports(factory: ExampleFactory) -> None:
    created_at = factory.now - REPORT_RETENTION
    for report in await factory.create_rows(factory.create_report, created_at=created_at):
        await factory.create_evidence_thread(report=report, texts=["Hello"])
