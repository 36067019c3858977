from sqlalchemy import any_, bindparam, delete, func, select

from wellmet.bookings.allocation import has_seat_for
from wellmet.bookings.cancellation import end_expired_holds
from wellmet.bookings.eligibility import is_eligible
from wellmet.bookings.models import Booking, WaitlistEntry
from wellmet.bookings.offers import offer_free_seats
from wellmet.core.context import AppContext
from wellmet.core.jobs import Job, isolate_event_failure
from wellmet.events.models import Event, EventStatus
from wellmet.events.service import lock_event
from wellmet.users.models import User

_SELECT_EVENTS_WITH_EXPIRED_HOLDS = (
    select(Booking.event_id)
    .where(
        Booking.is_active, Booking.paid_at.is_(None), Booking.hold_expires_at <= bindparam("now")
    )
    .distinct()
)
_SELECT_USERS_WAITING_FOR_FREE_SEATS = (
    select(Event, User)
    .join_from(Event, WaitlistEntry)
    .join(User, User.id == WaitlistEntry.user_id)
    .where(
        WaitlistEntry.was_skipped,
        Event.status == EventStatus.PUBLISHED,
        Event.starts_at > bindparam("now"),
        has_seat_for(Event.__table__, User.gender),
    )
)


async def release_expired_holds(context: AppContext) -> None:
    now = context.clock.get_time()
    async with context.database.open_read_session() as session:
        event_ids = list(await session.scalars(_SELECT_EVENTS_WITH_EXPIRED_HOLDS, {"now": now}))
    for event_id in event_ids:
        with isolate_event_failure(event_id):
            async with context.database.begin_transaction() as session:
                await end_expired_holds(session, await lock_event(session, event_id), now=now)


async def offer_seats_to_newly_eligible_users(context: AppContext) -> None:
    """Offer free seats that a waiting user could not take when they were freed.

    A profile edit, a grant of early access or the start of the public sale can change that.
    """
    now = context.clock.get_time()
    async with context.database.open_read_session() as session:
        rows = await session.execute(_SELECT_USERS_WAITING_FOR_FREE_SEATS, {"now": now})
        event_ids = {event.id for event, user in rows if is_eligible(event, user, now=now)}
    for event_id in event_ids:
        with isolate_event_failure(event_id):
            async with context.database.begin_transaction() as session:
                await offer_free_seats(session, await lock_event(session, event_id), now=now)


async def purge_ended_waitlists(context: AppContext) -> None:
    # Completing or cancelling an event deletes its waitlist.
    ended_event_ids = select(Event.id).where(
        Event.status == EventStatus.PUBLISHED, Event.ends_at <= context.clock.get_time()
    )
    # An array, because for a join the planner prefers to scan every waitlist.
    has_ended = WaitlistEntry.event_id == any_(func.array(ended_event_ids.scalar_subquery()))
    async with context.database.begin_transaction() as session:
        await session.execute(delete(WaitlistEntry).where(has_ended))


JOBS = [
    Job(release_expired_holds, interval_seconds=5),
    Job(offer_seats_to_newly_eligible_users, interval_seconds=30),
    Job(purge_ended_waitlists, interval_seconds=3600),
]
