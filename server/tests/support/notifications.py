from sqlalchemy import select

from wellmet.notifications.models import Notification


async def list_notifications(database, user, *, kind=None):
    """Return the Notification rows recorded for user, oldest first. Payload keys are camelCase."""
    statement = (
        select(Notification)
        .where(Notification.user_id == user.id)
        .order_by(Notification.created_at, Notification.kind)
    )
    if kind:
        statement = statement.where(Notification.kind == kind)
    async with database.open_read_session() as session:
        return list(await session.scalars(statement))


async def list_notification_kinds(database, user):
    return [notification.kind for notification in await list_notifications(database, user)]
