import asyncio

import pytest

from tests.support.moderation import (
    fetch_json,
    list_audit_actions,
    resolve_report,
    sign_in,
)
from tests.support.notifications import list_notification_kinds


@pytest.fixture
async def report(client, factory):
    """An open report on client's user."""
    return await factory.create_report(reported=client.user)


async def remove_main_photo(staff_client, report, user):
    return await resolve_report(
        staff_client, report, "photo_removed", photoId=str(user.photo_ids[0])
    )


async def test_dismissal_records_who_resolved_the_report(staff_client, report):
    detail = (await resolve_report(staff_client, report, "dismissed")).json()

    assert detail["resolution"] == "dismissed"
    assert detail["resolvedBy"]["id"] == str(staff_client.user.id)


@pytest.mark.parametrize(
    ("resolution", "expected_action"),
    [
        ("dismissed", "report_dismissed"),
        ("photo_removed", "photo_removed"),
        ("suspended", "account_suspended"),
    ],
)
async def test_each_resolution_is_audited(
    staff_client, client, report, resolution, expected_action
):
    await resolve_report(staff_client, report, resolution, photoId=str(client.user.photo_ids[0]))

    assert await list_audit_actions(staff_client, client.user) == [expected_action]


async def test_one_of_two_parallel_resolutions_is_refused(staff_client, report):
    responses = await asyncio.gather(
        resolve_report(staff_client, report, "dismissed"),
        resolve_report(staff_client, report, "suspended"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_staff_member_cannot_resolve_a_report_on_themselves(staff_client, factory):
    report = await factory.create_report(reported=staff_client.user)

    assert (await resolve_report(staff_client, report, "dismissed")).status_code == 404


async def test_photo_removal_keeps_the_other_photos(staff_client, client, report, factory):
    other_photo = await factory.create_photo(owner=client.user)
    await factory.update_row(client.user, photo_ids=[*client.user.photo_ids, other_photo.id])

    await remove_main_photo(staff_client, report, client.user)

    assert (await fetch_json(client, "/me"))["photoIds"] == [str(other_photo.id)]


async def test_removed_photos_signed_url_stops_working_at_once(staff_client, client, report):
    [photo_url] = (await fetch_json(client, "/me"))["photoUrls"]

    await remove_main_photo(staff_client, report, client.user)

    assert (await client.get(photo_url)).status_code == 404


async def test_removing_the_only_photo_makes_the_profile_incomplete(staff_client, client, report):
    await remove_main_photo(staff_client, report, client.user)

    assert (await fetch_json(client, "/me"))["isProfileComplete"] is False


async def test_owner_is_notified_of_a_removed_photo(staff_client, client, report, database):
    await remove_main_photo(staff_client, report, client.user)

    assert await list_notification_kinds(database, client.user) == ["photo_removed"]


async def test_another_users_photo_is_refused_and_the_report_stays_open(
    staff_client, report, factory
):
    response = await remove_main_photo(staff_client, report, await factory.create_attendee())

    assert response.json()["code"] == "photo_not_on_profile"
    assert (await factory.reload_row(report)).resolution is None


async def test_photo_removal_needs_a_photo_id(staff_client, report):
    response = await resolve_report(staff_client, report, "photo_removed")

    assert response.json()["fields"] == {"photoId": "required"}


async def test_suspension_revokes_the_reported_users_token(staff_client, client, report):
    await resolve_report(staff_client, report, "suspended")

    assert (await client.get("/me")).status_code == 401


async def test_second_report_on_a_suspended_user_can_be_resolved(
    staff_client, client, report, factory
):
    second_report = await factory.create_report(reported=client.user)
    await resolve_report(staff_client, report, "suspended")

    response = await resolve_report(staff_client, second_report, "suspended")

    assert response.json()["resolution"] == "suspended"


async def test_suspension_after_deletion_stops_the_address_signing_up(
    staff_client, client, report, anonymous_client, mailer
):
    await client.delete("/me")

    await resolve_report(staff_client, report, "suspended")

    response = await sign_in(anonymous_client, mailer, client.user.email)
    assert response.json()["code"] == "account_suspended"


async def test_suspension_after_deletion_also_suspends_a_new_account_with_that_address(
    staff_client, client, report, create_client, factory
):
    await client.delete("/me")
    new_client = await create_client(await factory.create_attendee(email=client.user.email))
    unrelated_client = await create_client(await factory.create_attendee())

    await resolve_report(staff_client, report, "suspended")

    assert (await new_client.get("/me")).status_code == 401
    assert (await unrelated_client.get("/me")).status_code == 200


async def test_account_deleted_before_the_report_cannot_be_suspended(staff_client, client, factory):
    await client.delete("/me")
    report = await factory.create_report(reported=client.user, reported_email_hash=None)

    response = await resolve_report(staff_client, report, "suspended")

    assert response.json()["code"] == "address_unknown"
