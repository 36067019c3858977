from datetime import timedelta

import pytest

from wellmet.feedback.service import erase_feedback_comments


@pytest.fixture
async def event(factory, client):
    """An ended event that client attended."""
    ended_event = await factory.create_ended_event()
    await factory.create_checked_in_booking(event=ended_event, user=client.user)
    return ended_event


async def put_feedback(client, event, **fields):
    return await client.put(f"/events/{event.id}/feedback", json=fields)


async def fetch_summary(staff_client, event):
    return (await staff_client.get(f"/staff/events/{event.id}/feedback")).json()


async def fetch_comments(staff_client, event, **params):
    path = f"/staff/events/{event.id}/feedback/comments"
    return (await staff_client.get(path, params=params)).json()


async def test_rating_is_null_until_the_caller_sends_feedback(client, factory, event):
    await factory.create_feedback(event=event)

    feedback = (await client.get(f"/events/{event.id}/feedback")).json()

    assert (feedback["event"]["title"], feedback["rating"]) == (event.title, None)


async def test_second_submission_replaces_the_first(client, event):
    await put_feedback(client, event, rating=2, comment="Too loud.")
    await put_feedback(client, event, rating=4)

    feedback = (await client.get(f"/events/{event.id}/feedback")).json()

    assert (feedback["rating"], feedback["comment"]) == (4, None)


@pytest.mark.parametrize(
    ("fields", "expected_fields"),
    [
        ({}, {"rating": "required"}),
        ({"rating": 0}, {"rating": "too_small"}),
        ({"rating": 6}, {"rating": "too_large"}),
        ({"rating": 4.5}, {"rating": "invalid"}),
        ({"rating": 4, "comment": "x" * 1001}, {"comment": "too_long"}),
    ],
)
async def test_invalid_feedback_names_its_field(client, event, fields, expected_fields):
    assert (await put_feedback(client, event, **fields)).json()["fields"] == expected_fields


async def test_ticket_holder_who_was_not_checked_in_is_refused(client, factory):
    event = await factory.create_ended_event()
    await factory.create_paid_booking(event=event, user=client.user)

    response = await put_feedback(client, event, rating=1)

    assert (response.status_code, response.json()["code"]) == (403, "feedback_not_allowed")


async def test_feedback_is_refused_before_the_end(client, clock, event):
    clock.set_time(event.ends_at - timedelta(seconds=1))

    response = await put_feedback(client, event, rating=5)

    assert (response.status_code, response.json()["code"]) == (409, "feedback_not_open")


async def test_summary_has_the_average_distribution_and_counts(staff_client, factory, event):
    for rating in [5, 5, 4, 1]:
        await factory.create_feedback(event=event, rating=rating)

    summary = await fetch_summary(staff_client, event)

    assert summary["averageRating"] == 3.75
    assert [item["count"] for item in summary["distribution"]] == [2, 1, 0, 0, 1]
    assert (summary["responseCount"], summary["attendeeCount"]) == (4, 5)


async def test_summary_without_responses_has_no_average(staff_client, event):
    assert (await fetch_summary(staff_client, event))["averageRating"] is None


async def test_refunded_respondent_still_counts_as_an_attendee(staff_client, client, event):
    await put_feedback(client, event, rating=1)
    [booking] = (await client.get("/bookings")).json()["items"]

    await staff_client.post(f"/staff/bookings/{booking['id']}/refund")

    summary = await fetch_summary(staff_client, event)
    assert (summary["responseCount"], summary["attendeeCount"]) == (1, 1)


async def test_comments_have_no_author_or_time(staff_client, factory, event):
    feedback = await factory.create_feedback(event=event, rating=4, comment="Lovely hosts.")

    page = await fetch_comments(staff_client, event)

    assert page["items"] == [{"id": str(feedback.id), "rating": 4, "comment": "Lovely hosts."}]


async def test_blank_comment_is_not_listed(staff_client, client, event):
    await put_feedback(client, event, rating=4, comment="  \n")

    assert (await fetch_comments(staff_client, event))["items"] == []


async def test_comments_are_paged(staff_client, factory, event):
    for comment in "abc":
        await factory.create_feedback(event=event, comment=comment)

    first_page = await fetch_comments(staff_client, event, limit=2)
    second_page = await fetch_comments(staff_client, event, cursor=first_page["nextCursor"])

    items = first_page["items"] + second_page["items"]
    assert sorted(item["comment"] for item in items) == ["a", "b", "c"]


async def test_erasure_removes_only_the_comments_of_that_user(client, factory, database, event):
    feedback = await factory.create_feedback(event=event, user=client.user, comment="Too loud.")
    other_feedback = await factory.create_feedback(event=event, comment="Lovely hosts.")

    async with database.begin_transaction() as session:
        await erase_feedback_comments(session, user_id=client.user.id)

    assert (await factory.reload_row(feedback)).comment is None
    assert (await factory.reload_row(other_feedback)).comment == "Lovely hosts."
