"""The consequences of a deletion, which the app lists before asking to confirm it."""

from uuid import UUID

from sqlalchemy import func, select

from wellmet.accounts.schemas import AffectedChat, AffectedTicket, DeletionPreview
from wellmet.bookings.accounts import list_future_tickets
from wellmet.bookings.models import WaitlistEntry
from wellmet.core.context import AppContext
from wellmet.events.models import Event
from wellmet.events.responses import build_event_summary
from wellmet.matching.matches import has_member, select_other_user_id
from wellmet.matching.models import Match, MatchState
from wellmet.photos.urls import build_thumbnail_url
from wellmet.users.administration import is_last_staff
from wellmet.users.models import User


async def fetch_deletion_preview(context: AppContext, *, user_id: UUID) -> DeletionPreview:
    now = context.clock.get_time()
    async with context.database.open_read_session() as session:
        is_only_staff = await is_last_staff(session, await session.get_one(User, user_id))
        future_tickets = await list_future_tickets(session, user_id=user_id, now=now)
        waitlist_counts = await session.scalars(
            select(func.count())
            .join_from(WaitlistEntry, Event)
            .where(WaitlistEntry.user_id == user_id, Event.starts_at > now)
        )
    tickets = [
        AffectedTicket(
            booking_id=ticket.booking.id,
            event=build_event_summary(context.settings, ticket.event),
            amount_pence=ticket.booking.amount_pence,
            currency=ticket.event.currency,
            is_refundable=ticket.is_refundable,
        )
        for ticket in future_tickets
    ]
    return DeletionPreview(
        tickets=tickets,
        refund_pence=sum(ticket.amount_pence for ticket in tickets if ticket.is_refundable),
        forfeit_pence=sum(ticket.amount_pence for ticket in tickets if not ticket.is_refundable),
        waitlist_count=waitlist_counts.one(),
        chats=await _list_open_chats(context, user_id=user_id),
        is_last_staff=is_only_staff,
    )


async def _list_open_chats(context: AppContext, *, user_id: UUID) -> list[AffectedChat]:
    now = context.clock.get_time()
    rows = await context.database.fetch_rows(
        select(Match.id, User.first_name, User.photo_ids)
        .join(User, User.id == select_other_user_id(user_id))
        .where(has_member(user_id), Match.state == MatchState.OPEN, Match.chat_expires_at > now)
        .order_by(Match.created_at.desc(), User.first_name)
    )
    return [
        AffectedChat(
            match_id=row.id,
            first_name=row.first_name,
            thumbnail_url=build_thumbnail_url(context.settings, row.photo_ids, now=now),
        )
        for row in rows
    ]
