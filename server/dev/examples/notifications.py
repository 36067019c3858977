from dataclasses import replace
from datetime import timedelta

from dev.examples.catalogue import Catalogue
from dev.examples.factory import ExampleFactory
from dev.examples.requests import Example, parse_query
from wellmet.core.signing import create_signed_url
from wellmet.notifications.jobs import NOTIFICATION_RETENTION
from wellmet.notifications.service import record_notifications

catalogue = Catalogue()


@catalogue.add_routes(
    "GET /notifications", "GET /notifications/summary", "POST /notifications/read-all"
)
async def arrange_inbox(factory: ExampleFactory) -> Example:
    return replace(await arrange_unread_notification(factory), body=None)


@catalogue.add_routes("POST /notifications/read")
async def arrange_unread_notification(factory: ExampleFactory) -> Example:
    user = await factory.create_attendee()
    for event in await factory.create_rows(factory.create_event):
        await factory.create_paid_booking(event=event, user=user)
        notification = await factory.create_sample_notification(
            user=user, event=event, kind="ticket_confirmed"
        )
    body = {"key": notification.deduplication_key}
    return Example(await factory.create_token(user=user), body=body)


@catalogue.add_routes("GET /me/notification-prefs")
async def arrange_prefs(factory: ExampleFactory) -> Example:
    users = await factory.create_rows(factory.create_attendee)
    for user in users:
        await factory.create_notification_pref(user=user, releases=False)
    return Example(await factory.create_token(user=users[0]))


@catalogue.add_routes("PUT /me/notification-prefs")
async def arrange_prefs_update(factory: ExampleFactory) -> Example:
    prefs = {"reminders": True, "matches": True, "feedback": False, "releases": True}
    return replace(await arrange_prefs(factory), body=prefs)


@catalogue.add_routes("PUT /me/push-token")
async def arrange_push_token(factory: ExampleFactory) -> Example:
    return replace(await arrange_prefs(factory), body={"pushToken": "installation-1"})


@catalogue.add_routes("GET /events/{event_id}/calendar.ics")
async def arrange_calendar_file(factory: ExampleFactory) -> Example:
    event = await factory.create_booked_event()
    url = create_signed_url(
        factory.context.settings,
        path=f"/events/{event.id}/calendar.ics",
        expires_at=event.starts_at,
    )
    return Example(path={"event_id": event.id}, query=parse_query(url))


@catalogue.add_job("record_timed_notifications")
async def arrange_due_reminders(factory: ExampleFactory) -> None:
    starts_at = factory.now + timedelta(hours=23)
    for event in await factory.create_rows(factory.create_event, starts_at=starts_at):
        await factory.create_paid_booking(event=event, paid_at=event.public_sale_from)
    for event in await factory.create_rows(factory.create_ended_event):
        await factory.create_checked_in_booking(event=event)


@catalogue.add_job("record_release_notices")
async def arrange_release(factory: ExampleFactory) -> None:
    await factory.create_rows(factory.create_attendee)
    await factory.create_event(public_sale_from=factory.now)


async def _record_notifications(factory: ExampleFactory, kind: str, *, age: timedelta) -> None:
    event = await factory.create_event()
    users = await factory.create_rows(factory.create_attendee)
    notifications = [(user.id, factory.build_sample_payload(kind, event)) for user in users]
    async with factory.context.database.begin_transaction() as session:
        await record_notifications(session, notifications, now=factory.now - age)


@catalogue.add_job("queue_unread_message_emails")
async def arrange_unread_messages(factory: ExampleFactory) -> None:
    await _record_notifications(factory, "new_message", age=timedelta(hours=1))


@catalogue.add_job("send_due_pushes")
@catalogue.add_job("send_due_emails")
async def arrange_undelivered_notifications(factory: ExampleFactory) -> None:
    await _record_notifications(factory, "ticket_confirmed", age=timedelta(0))


@catalogue.add_job("purge_old_notifications")
async def arrange_old_notifications(factory: ExampleFactory) -> None:
    await _record_notifications(factory, "ticket_confirmed", age=NOTIFICATION_RETENTION)
