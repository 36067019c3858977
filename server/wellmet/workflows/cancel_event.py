"""Cancelling an event. Refunds are queued here and sent to the processor by a job."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import case, select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.audit.models import AuditAction
from wellmet.audit.service import record_staff_action
from wellmet.bookings.cancellation import cancel_event_bookings
from wellmet.bookings.event_changes import lock_event_and_holds
from wellmet.bookings.models import TICKET_STATUSES, Booking
from wellmet.core.database import AnyRow
from wellmet.events.lifecycle import mark_event_cancelled
from wellmet.events.models import Event, EventStatus
from wellmet.notifications.payloads import EventCancelledPayload
from wellmet.notifications.service import record_notifications
from wellmet.payments.reports import IS_TICKET_DISPUTED


def _build_payload(event: Event, ticket: AnyRow | None) -> EventCancelledPayload:
    return EventCancelledPayload.from_event(
        event,
        booking_id=ticket.id if ticket else None,
        refund_pence=ticket.refund_pence if ticket else 0,
        currency=event.currency,
    )


async def cancel_event(
    session: AsyncSession, *, event_id: UUID, actor_id: UUID, now: datetime
) -> Event:
    """Cancel the event, or return it unchanged if it is already cancelled."""
    event = await lock_event_and_holds(session, event_id)
    if event.status is EventStatus.CANCELLED:
        return event
    mark_event_cancelled(event)

    refund_pence = case((IS_TICKET_DISPUTED, 0), else_=Booking.amount_pence).label("refund_pence")
    tickets = await session.execute(
        select(Booking.id, Booking.user_id, refund_pence).where(
            Booking.event_id == event.id, Booking.status.in_(TICKET_STATUSES)
        )
    )
    tickets_by_user_id = {ticket.user_id: ticket for ticket in tickets}
    affected_user_ids = await cancel_event_bookings(session, event, now=now)
    notifications = [
        (user_id, _build_payload(event, tickets_by_user_id.get(user_id)))
        for user_id in affected_user_ids
    ]
    await record_notifications(session, notifications, now=now)
    record_staff_action(
        session,
        AuditAction.EVENT_CANCELLED,
        actor_id=actor_id,
        event_id=event.id,
        amount_pence=sum(payload.refund_pence for _, payload in notifications),
        now=now,
    )
    return event
