from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.support.moderation import (
    fetch_all_pages,
    fetch_items,
    fetch_json,
    report_match,
    resolve_report,
)
from wellmet.moderation.jobs import purge_old_reports
from wellmet.moderation.models import Block, EvidenceMessage, Report


async def test_open_reports_are_paged_oldest_first(staff_client, factory, clock):
    reports = [
        await factory.create_report(created_at=clock.get_time() - timedelta(hours=age_hours))
        for age_hours in (3, 2, 1)
    ]

    items = await fetch_all_pages(staff_client, "/staff/reports", limit=2)

    assert [item["id"] for item in items] == [str(report.id) for report in reports]


async def test_resolved_reports_are_paged_from_the_latest_resolution(staff_client, factory, clock):
    reports = [await factory.create_report() for _ in range(3)]
    for report in reversed(reports):
        clock.advance_time(minutes=1)
        await resolve_report(staff_client, report, "dismissed")

    items = await fetch_all_pages(staff_client, "/staff/reports", status="resolved", limit=2)

    assert [item["id"] for item in items] == [str(report.id) for report in reports]


async def test_open_count_leaves_out_resolved_reports(staff_client, factory):
    await factory.create_report()
    await resolve_report(staff_client, await factory.create_report(), "dismissed")

    assert await fetch_json(staff_client, "/staff/reports/open-count") == {"count": 1}


async def test_report_lists_the_other_reports_on_that_person(staff_client, other_client, factory):
    earlier_report = await factory.create_report(reported=other_client.user)
    await factory.create_report()
    report = await factory.create_report(reported=other_client.user)

    detail = await fetch_json(staff_client, f"/staff/reports/{report.id}")

    assert [item["id"] for item in detail["otherReports"]] == [str(earlier_report.id)]


async def test_other_reports_include_a_deleted_account_with_the_same_address(
    staff_client, other_client, factory
):
    earlier_report = await factory.create_report(reported=other_client.user)
    await other_client.delete("/me")
    new_account = await factory.create_attendee(email=other_client.user.email)
    report = await factory.create_report(reported=new_account)

    detail = await fetch_json(staff_client, f"/staff/reports/{report.id}")

    assert [item["id"] for item in detail["otherReports"]] == [str(earlier_report.id)]


async def test_evidence_is_paged_newest_first(staff_client, factory):
    report = await factory.create_report()
    await factory.create_evidence_thread(report=report, texts=["one", "two", "three"])

    messages = await fetch_all_pages(staff_client, f"/staff/reports/{report.id}/messages", limit=2)

    assert [message["text"] for message in messages] == ["three", "two", "one"]


async def test_evidence_survives_the_deletion_of_both_accounts(
    client, other_client, staff_client, match, factory
):
    await factory.create_message(match=match, sender=other_client.user, text="Answer me")
    report_id = (await report_match(client, match)).json()["id"]

    await client.delete("/me")
    await other_client.delete("/me")

    [message] = await fetch_items(staff_client, f"/staff/reports/{report_id}/messages")
    assert message["text"] == "Answer me"


async def test_staff_cannot_read_an_unreported_chat(staff_client, match):
    response = await staff_client.get(f"/matches/{match.id}/messages")

    assert response.status_code == 404


async def test_report_on_a_staff_member_is_missing_from_their_own_lists(staff_client, factory):
    await factory.create_report(reported=staff_client.user)

    assert await fetch_items(staff_client, "/staff/reports") == []
    assert await fetch_json(staff_client, "/staff/reports/open-count") == {"count": 0}
    assert (await fetch_json(staff_client, f"/staff/users/{staff_client.user.id}"))["reports"] == []


@pytest.mark.parametrize("suffix", ["", "/messages"])
async def test_staff_member_cannot_open_a_report_on_themselves(staff_client, factory, suffix):
    report = await factory.create_report(reported=staff_client.user)

    response = await staff_client.get(f"/staff/reports/{report.id}{suffix}")

    assert response.status_code == 404


async def test_purge_deletes_a_report_and_its_evidence_after_12_months(
    factory, clock, context, database
):
    await factory.create_evidence_thread(report=await factory.create_report(), texts=["Answer me"])
    clock.advance_time(days=365)

    await purge_old_reports(context)

    assert await database.fetch_rows(select(Report.id)) == []
    assert await database.fetch_rows(select(EvidenceMessage.text)) == []


async def test_purge_keeps_a_report_that_is_364_days_old(factory, clock, context, database):
    report = await factory.create_report()
    clock.advance_time(days=364)

    await purge_old_reports(context)

    assert await database.fetch_rows(select(Report.id)) == [(report.id,)]


async def test_block_outlasts_its_purged_report(client, match, clock, context, database):
    await report_match(client, match)
    clock.advance_time(days=365)

    await purge_old_reports(context)

    assert await database.fetch_rows(select(Block.blocker_id)) == [(client.user.id,)]
