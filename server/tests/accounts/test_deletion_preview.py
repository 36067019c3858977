from datetime import timedelta

from tests.support.moderation import fetch_json

PATH = "/me/deletion-preview"


async def test_new_account_has_no_consequences(client):
    assert await fetch_json(client, PATH) == {
        "tickets": [],
        "refundPence": 0,
        "forfeitPence": 0,
        "waitlistCount": 0,
        "chats": [],
        "isLastStaff": False,
    }


async def test_future_tickets_are_split_at_48_hours(client, factory):
    for hours_to_start, price_pence in [(-30, 900), (30, 500), (48, 2200)]:
        starts_at = factory.now + timedelta(hours=hours_to_start)
        event = await factory.create_event(starts_at=starts_at, price_pence=price_pence)
        await factory.create_paid_booking(event=event, user=client.user)

    preview = await fetch_json(client, PATH)

    assert [ticket["isRefundable"] for ticket in preview["tickets"]] == [False, True]
    assert (preview["refundPence"], preview["forfeitPence"]) == (2200, 500)


async def test_only_open_chats_are_listed(client, factory):
    open_match = await factory.create_match(user=client.user)
    await factory.create_match(user=client.user, created_at=factory.now - timedelta(days=7))
    await factory.create_match(user=client.user, state="blocked")

    [chat] = (await fetch_json(client, PATH))["chats"]

    assert (chat["matchId"], chat["firstName"]) == (str(open_match.id), "Tom")


async def test_only_the_users_own_waitlist_entries_are_counted(client, factory):
    event = await factory.create_event()
    await factory.create_waitlist_entry(event=event, user=client.user)
    await factory.create_waitlist_entry(event=event)

    assert (await fetch_json(client, PATH))["waitlistCount"] == 1


async def test_last_staff_account_is_flagged(staff_client):
    assert (await fetch_json(staff_client, PATH))["isLastStaff"] is True
