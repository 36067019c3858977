from uuid import UUID

from fastapi import APIRouter, Depends, Response

from wellmet.auth.dependencies import CurrentUser
from wellmet.core.context import Context
from wellmet.core.pagination import DEFAULT_PAGE_SIZE, Page, PageSize
from wellmet.core.signing import verify_signed_url
from wellmet.events.service import get_event
from wellmet.notifications import inbox
from wellmet.notifications.calendar_file import (
    CALENDAR_FILE_NAME,
    CALENDAR_FILE_PATH,
    build_calendar_file,
    create_calendar_url,
)
from wellmet.notifications.prefs import get_prefs, save_prefs
from wellmet.notifications.schemas import (
    CalendarLink,
    NotificationPrefs,
    NotificationReadRequest,
    NotificationResponse,
    NotificationSummary,
    PushTokenUpdate,
)
from wellmet.users.push_tokens import set_push_token

router = APIRouter(tags=["notifications"])


class CalendarResponse(Response):
    media_type = "text/calendar"


@router.get("/notifications")
async def list_notifications(
    current_user: CurrentUser,
    context: Context,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[NotificationResponse]:
    """List the caller's inbox, newest first."""
    async with context.database.open_read_session() as session:
        return await inbox.list_inbox(session, user_id=current_user.id, cursor=cursor, limit=limit)


@router.get("/notifications/summary")
async def get_notification_summary(
    current_user: CurrentUser, context: Context
) -> NotificationSummary:
    """Return the unread count, and what the phone should display and schedule."""
    now = context.clock.get_time()
    async with context.database.open_read_session() as session:
        return await inbox.build_summary(session, user_id=current_user.id, now=now)


@router.post("/notifications/read", status_code=204)
async def mark_notification_read(
    body: NotificationReadRequest, current_user: CurrentUser, context: Context
) -> None:
    """Mark by key, because a notification that the phone scheduled has no id."""
    now = context.clock.get_time()
    async with context.database.begin_transaction() as session:
        await inbox.mark_notifications_read(session, user_id=current_user.id, key=body.key, now=now)


@router.post("/notifications/read-all", status_code=204)
async def mark_all_notifications_read(current_user: CurrentUser, context: Context) -> None:
    now = context.clock.get_time()
    async with context.database.begin_transaction() as session:
        await inbox.mark_notifications_read(session, user_id=current_user.id, now=now)


@router.get("/me/notification-prefs")
async def get_notification_prefs(current_user: CurrentUser, context: Context) -> NotificationPrefs:
    async with context.database.open_read_session() as session:
        return await get_prefs(session, user_id=current_user.id)


@router.put("/me/notification-prefs")
async def update_notification_prefs(
    prefs: NotificationPrefs, current_user: CurrentUser, context: Context
) -> NotificationPrefs:
    async with context.database.begin_transaction() as session:
        await save_prefs(session, user_id=current_user.id, prefs=prefs)
    return prefs


@router.put("/me/push-token", status_code=204)
async def update_push_token(
    body: PushTokenUpdate, current_user: CurrentUser, context: Context
) -> None:
    """Register the installation id of a phone that allows notifications."""
    async with context.database.begin_transaction() as session:
        await set_push_token(session, user_id=current_user.id, push_token=body.push_token)


@router.post("/bookings/{booking_id}/calendar-link")
async def create_calendar_link(
    booking_id: UUID, current_user: CurrentUser, context: Context
) -> CalendarLink:
    """Return a short-lived URL, since the browser that opens it sends no Bearer header."""
    now = context.clock.get_time()
    async with context.database.open_read_session() as session:
        url = await create_calendar_url(
            session, context.settings, booking_id=booking_id, user_id=current_user.id, now=now
        )
    return CalendarLink(url=url)


@router.get(
    CALENDAR_FILE_PATH, response_class=CalendarResponse, dependencies=[Depends(verify_signed_url)]
)
async def get_calendar_file(event_id: UUID, context: Context) -> CalendarResponse:
    async with context.database.open_read_session() as session:
        event = await get_event(session, event_id)
    return CalendarResponse(
        build_calendar_file(context.settings, event, now=context.clock.get_time()),
        headers={
            "Cache-Control": "no-store",
            "Content-Disposition": f'inline; filename="{CALENDAR_FILE_NAME}"',
        },
    )
