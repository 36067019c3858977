from datetime import timedelta

import pytest

from tests.support.matching import list_candidate_names, set_opt_out
from wellmet.users.models import Gender


async def test_candidate_has_only_a_name_photo_and_badge_number(client, factory, event):
    user = await factory.create_attendee(first_name="Tom")
    await factory.create_checked_in_booking(event=event, user=user, badge_number=7)

    [candidate] = (await client.get(f"/events/{event.id}/candidates")).json()["items"]

    assert (await client.get(candidate.pop("photoUrl"))).status_code == 200
    assert candidate == {"id": str(user.id), "firstName": "Tom", "badgeNumber": 7}


async def test_ticket_holder_who_was_not_checked_in_is_not_a_candidate(client, factory, event):
    await factory.create_paid_booking(event=event)

    assert await list_candidate_names(client, event) == []


async def test_attendee_of_another_event_is_not_a_candidate(client, factory, event):
    await factory.create_checked_in_attendee(event=await factory.create_ended_event())

    assert await list_candidate_names(client, event) == []


async def test_each_gender_must_be_in_the_others_preferences(create_client, factory):
    event = await factory.create_ended_event()
    viewer, *_ = [
        await factory.create_checked_in_attendee(
            event=event, first_name=first_name, gender=gender, interested_in=[preference]
        )
        for first_name, gender, preference in [
            ("Maya", Gender.WOMAN, Gender.MAN),
            ("Tom", Gender.MAN, Gender.WOMAN),
            ("Sam", Gender.MAN, Gender.MAN),
            ("Zara", Gender.WOMAN, Gender.WOMAN),
        ]
    ]

    assert await list_candidate_names(await create_client(viewer), event) == ["Tom"]


async def test_profile_edit_after_check_in_leaves_the_grid_unchanged(
    client, other_client, factory, event
):
    await factory.update_row(client.user, interested_in=[Gender.WOMAN])

    assert await list_candidate_names(client, event) == ["Tom"]


@pytest.mark.parametrize("column", ["suspended_at", "deleted_at"])
async def test_inactive_account_is_not_a_candidate(client, other_client, factory, event, column):
    await factory.update_row(other_client.user, **{column: factory.now})

    assert await list_candidate_names(client, event) == []


async def test_viewer_must_be_checked_in(create_client, factory, event):
    user = await factory.create_attendee()
    await factory.create_paid_booking(event=event, user=user)

    response = await (await create_client(user)).get(f"/events/{event.id}/candidates")

    assert (response.status_code, response.json()["code"]) == (403, "not_checked_in")


@pytest.mark.parametrize(
    ("time_since_end", "expected_code"),
    [(timedelta(seconds=-1), "picks_not_open"), (timedelta(hours=24), "picks_closed")],
)
async def test_grid_is_refused_outside_the_pick_window(
    client, event, clock, time_since_end, expected_code
):
    clock.set_time(event.ends_at + time_since_end)

    response = await client.get(f"/events/{event.id}/candidates")

    assert response.json()["code"] == expected_code


async def test_grid_is_paged_by_badge_number(client, factory, event):
    for badge_number in (3, 1, 2):
        await factory.create_checked_in_booking(event=event, badge_number=badge_number)
    path = f"/events/{event.id}/candidates"

    first_page = (await client.get(path, params={"limit": 2})).json()
    last_page = (await client.get(path, params={"cursor": first_page["nextCursor"]})).json()

    assert [item["badgeNumber"] for item in first_page["items"] + last_page["items"]] == [1, 2, 3]
    assert last_page["nextCursor"] is None


async def test_earlier_block_hides_each_from_the_other(client, other_client, factory, event):
    await factory.create_block(
        blocker=client.user, blocked=other_client.user, created_at=event.starts_at
    )

    assert await list_candidate_names(client, event) == []
    assert await list_candidate_names(other_client, event) == []


async def test_block_while_picks_are_open_changes_only_the_blockers_grid(
    client, other_client, factory, event
):
    await factory.create_block(blocker=client.user, blocked=other_client.user)

    assert await list_candidate_names(client, event) == []
    assert await list_candidate_names(other_client, event) == ["Maya"]


async def test_opted_out_attendee_is_in_no_grid_and_has_none(client, other_client, event):
    await set_opt_out(client, event)

    assert await list_candidate_names(other_client, event) == []
    assert await list_candidate_names(client, event) == []


async def test_attendee_can_opt_out_before_picks_open(client, other_client, event, clock):
    clock.set_time(event.starts_at)
    await set_opt_out(client, event)

    clock.set_time(event.ends_at)

    assert await list_candidate_names(other_client, event) == []
