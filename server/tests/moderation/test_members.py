import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.support.moderation import (
    fetch_all_pages,
    fetch_items,
    fetch_json,
    list_audit_actions,
    resolve_report,
)
from wellmet.users.administration import IS_ACTIVE_STAFF
from wellmet.users.models import User


async def update_member(staff_client, user, **changes):
    return await staff_client.patch(f"/staff/users/{user.id}", json=changes)


async def test_member_detail_has_no_gender_preferences_or_birth_date(staff_client, client):
    member = await fetch_json(staff_client, f"/staff/users/{client.user.id}")

    assert member["age"] == 29
    assert member.keys().isdisjoint({"gender", "interestedIn", "birthDate"})


async def test_member_detail_counts_attended_events_and_upcoming_tickets(
    staff_client, client, factory, create_shared_event
):
    await create_shared_event()
    await factory.create_paid_booking(event=await factory.create_event(), user=client.user)
    await factory.create_held_booking(event=await factory.create_event(), user=client.user)

    member = await fetch_json(staff_client, f"/staff/users/{client.user.id}")

    assert (member["attendedEventCount"], member["upcomingTicketCount"]) == (1, 1)


async def test_granted_early_access_applies_to_an_existing_session(
    staff_client, client, factory, clock
):
    event = await factory.create_event(public_sale_from=clock.get_time() + timedelta(days=1))

    await update_member(staff_client, client.user, earlyAccess=True)

    assert (await fetch_json(client, f"/events/{event.id}"))["viewerAction"] == "buy_early_access"


async def test_update_leaves_omitted_fields_unchanged(staff_client, factory):
    user = await factory.create_staff(early_access=True)

    member = (await update_member(staff_client, user, earlyAccess=False)).json()

    assert (member["earlyAccess"], member["role"]) == (False, "staff")


async def test_promoted_member_gains_the_staff_routes_at_once(staff_client, client):
    await update_member(staff_client, client.user, role="staff")

    assert (await client.get("/staff/reports")).status_code == 200


async def test_demoted_staff_member_loses_the_staff_routes_at_once(
    staff_client, create_client, factory
):
    colleague = await create_client(await factory.create_staff())

    await update_member(staff_client, colleague.user, role="attendee")

    assert (await colleague.get("/staff/reports")).status_code == 403


async def test_last_staff_account_cannot_be_demoted(staff_client):
    response = await update_member(staff_client, staff_client.user, role="attendee")

    assert (response.status_code, response.json()["code"]) == (409, "last_staff_account")


async def test_suspended_colleague_does_not_count_as_another_staff_account(
    staff_client, factory, clock
):
    await factory.create_staff(suspended_at=clock.get_time())

    response = await update_member(staff_client, staff_client.user, role="attendee")

    assert response.json()["code"] == "last_staff_account"


@pytest.mark.parametrize(
    "remove_staff",
    [
        lambda caller, _: update_member(caller, caller.user, role="attendee"),
        lambda caller, _: caller.delete("/me"),
        lambda caller, colleague: caller.post(f"/staff/users/{colleague.user.id}/suspend"),
    ],
    ids=["demotion", "deletion", "suspension"],
)
async def test_parallel_removals_leave_a_staff_account(
    create_client, factory, database, remove_staff
):
    callers = [await create_client(await factory.create_staff()) for _ in range(6)]

    responses = await asyncio.gather(
        *(remove_staff(caller, callers[index - 1]) for index, caller in enumerate(callers))
    )

    assert await database.fetch_rows(select(User.id).where(IS_ACTIVE_STAFF)) != []
    assert max(response.status_code for response in responses) < 500


async def test_deleted_account_cannot_be_updated(staff_client, client):
    await client.delete("/me")

    assert (await update_member(staff_client, client.user, role="staff")).status_code == 404


async def test_audit_log_is_paged_newest_first(staff_client, client):
    await update_member(staff_client, client.user, earlyAccess=True)
    await update_member(staff_client, client.user, role="staff")
    await update_member(staff_client, client.user, role="attendee")
    await update_member(staff_client, client.user, earlyAccess=False)

    entries = await fetch_all_pages(
        staff_client, f"/staff/users/{client.user.id}/audit-entries", limit=3
    )

    assert [entry["action"] for entry in entries] == [
        "early_access_revoked",
        "staff_role_revoked",
        "staff_role_granted",
        "early_access_granted",
    ]


async def test_audit_entry_names_the_staff_member(staff_client, client):
    await update_member(staff_client, client.user, earlyAccess=True)

    [entry] = await fetch_items(staff_client, f"/staff/users/{client.user.id}/audit-entries")

    assert entry["actor"]["email"] == staff_client.user.email


async def test_update_that_changes_nothing_is_not_audited(staff_client, client):
    await update_member(staff_client, client.user, earlyAccess=False, role="attendee")

    assert await list_audit_actions(staff_client, client.user) == []


async def test_own_audit_log_does_not_reveal_a_dismissed_report(
    staff_client, create_client, factory
):
    reported_client = await create_client(await factory.create_staff())
    report = await factory.create_report(reported=reported_client.user)

    await resolve_report(staff_client, report, "dismissed")

    assert await list_audit_actions(reported_client, reported_client.user) == []
