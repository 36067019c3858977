"""What closing the payment sheet does."""

from contextlib import suppress
from uuid import UUID

from wellmet.adapters.payment_gateway import ProcessorUnavailableError
from wellmet.bookings.checkout import abandon_checkout, fetch_checkout_state
from wellmet.bookings.models import CancellationReason
from wellmet.bookings.service import lock_booking
from wellmet.core.context import AppContext
from wellmet.workflows.confirm_payment import apply_checkout


async def release_unpaid_hold(context: AppContext, *, booking_id: UUID, user_id: UUID) -> None:
    """End the booking's payment attempt and checkout hold, unless the user has just paid.

    The processor is asked first, because a released seat goes to the waitlist at once. If it is
    unavailable, a job expires the checkout later and treats a charge as a late one.
    """
    state = await fetch_checkout_state(context, booking_id=booking_id, user_id=user_id)
    if open_checkout := state.get_open_checkout():
        with suppress(ProcessorUnavailableError):
            checkout = await context.payment_gateway.expire_checkout(open_checkout.payment_ref)
            await apply_checkout(context, checkout)

    now = context.clock.get_time()
    async with context.database.begin_transaction() as session:
        event, booking = await lock_booking(session, booking_id)
        reason = CancellationReason.HOLD_RELEASED
        await abandon_checkout(session, event, booking, reason=reason, now=now)
