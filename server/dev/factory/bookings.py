from uuid import uuid4

from dev.factory.events import EventFactory
from dev.factory.users import UserFactory
from dev.processor.account import generate_charge_ref, generate_id
from wellmet.bookings.codes import generate_booking_code
from wellmet.bookings.eligibility import get_rotation_side
from wellmet.bookings.models import (
    HOLD_DURATION,
    OFFER_DURATION,
    TICKET_STATUSES,
    Booking,
    BookingStatus,
    CancellationReason,
    RotationSide,
    WaitlistEntry,
)
from wellmet.events.models import Event
from wellmet.payments.models import ChargeOutcome, Payment, PaymentStatus, Refund, RefundStatus
from wellmet.users.models import User


class BookingFactory(UserFactory, EventFactory):
    def _build_booking(self, event: Event, user: User, **columns: object) -> Booking:
        defaults = {
            "id": uuid4(),
            "event_id": event.id,
            "user_id": user.id,
            "code": generate_booking_code(),
            "status": BookingStatus.HELD,
            "hold_expires_at": self.now + HOLD_DURATION,
            "amount_pence": event.price_pence,
            "quota_gender": user.gender,
            "rotation_side": get_rotation_side(event, user.gender, RotationSide.WOMEN),
            "created_at": self.now,
        }
        return Booking(**(defaults | columns))

    def _build_payment(self, event: Event, booking: Booking) -> Payment:
        is_ticket = booking.status in TICKET_STATUSES
        return Payment(
            booking_id=booking.id,
            event_id=event.id,
            payment_ref=booking.payment_ref,
            charge_ref=generate_charge_ref(booking.amount_pence),
            checkout_url="",
            amount_pence=booking.amount_pence,
            currency=event.currency,
            status=PaymentStatus.SUCCEEDED,
            outcome=ChargeOutcome.TICKET if is_ticket else ChargeOutcome.REFUND,
            created_at=booking.created_at,
        )

    def _build_refund(self, payment: Payment, status: RefundStatus) -> Refund:
        columns = {
            RefundStatus.PENDING: {"due_at": self.now},
            RefundStatus.SUCCEEDED: {"refunded_at": self.now},
            RefundStatus.FAILED: {
                "failed_at": self.now,
                "failure_reason": "expired_or_canceled_card",
            },
        }
        return Refund(payment_id=payment.id, status=status, created_at=self.now, **columns[status])

    async def _save_paid_bookings(
        self,
        event: Event,
        users: list[User],
        *,
        refund_status: RefundStatus = RefundStatus.SUCCEEDED,
        **columns: object,
    ) -> list[Booking]:
        """Save a booking for each user, with its charge, and with its refund if it has ended."""
        defaults = {"status": BookingStatus.PAID, "paid_at": self.now}
        bookings = [self._build_booking(event, user, **(defaults | columns)) for user in users]
        charged_bookings = [booking for booking in bookings if booking.amount_pence > 0]
        for booking in charged_bookings:
            booking.payment_ref = generate_id("cs_test")
        payments = [self._build_payment(event, booking) for booking in charged_bookings]
        async with self.context.database.begin_transaction() as session:
            for rows in (bookings, payments):
                session.add_all(rows)
                await session.flush()
            session.add_all(
                self._build_refund(payment, refund_status)
                for payment in payments
                if payment.outcome is ChargeOutcome.REFUND
            )
        return bookings

    async def create_held_booking(
        self, *, event: Event, user: User | None = None, **columns: object
    ) -> Booking:
        user = user or await self.create_attendee()
        return await self.save_row(self._build_booking(event, user, **columns))

    async def create_offer(
        self, *, event: Event, user: User | None = None, **columns: object
    ) -> Booking:
        defaults = {"is_offer": True, "hold_expires_at": self.now + OFFER_DURATION}
        return await self.create_held_booking(event=event, user=user, **(defaults | columns))

    async def create_paid_booking(
        self, *, event: Event, user: User | None = None, **columns: object
    ) -> Booking:
        user = user or await self.create_attendee()
        [booking] = await self._save_paid_bookings(event, [user], **columns)
        return await self.reload_row(booking)

    async def create_paid_bookings(self, *, event: Event, count: int) -> list[Booking]:
        """Create count tickets in bulk, for new accounts that have only a first name."""
        users = [
            User(email=f"{uuid4().hex}@wellmet.test", first_name="Alex", created_at=self.now)
            for _ in range(count)
        ]
        async with self.context.database.begin_transaction() as session:
            session.add_all(users)
        return await self._save_paid_bookings(event, users)

    async def create_checked_in_booking(
        self, *, event: Event, user: User | None = None, **columns: object
    ) -> Booking:
        user = user or await self.create_attendee()
        defaults = {
            "status": BookingStatus.CHECKED_IN,
            "checked_in_at": min(self.now, event.starts_at),
            "gender": user.gender,
            "interested_in": user.interested_in,
        }
        return await self.create_paid_booking(event=event, user=user, **(defaults | columns))

    async def create_cancelled_booking(
        self,
        *,
        event: Event,
        user: User | None = None,
        refund_status: RefundStatus = RefundStatus.SUCCEEDED,
        **columns: object,
    ) -> Booking:
        """Create a ticket that its holder has cancelled."""
        is_refunded = event.price_pence > 0 and refund_status == RefundStatus.SUCCEEDED
        defaults = {
            "status": BookingStatus.REFUNDED if is_refunded else BookingStatus.CANCELLED,
            "cancelled_at": self.now,
            "cancellation_reason": CancellationReason.ATTENDEE,
        }
        return await self.create_paid_booking(
            event=event, user=user, refund_status=refund_status, **(defaults | columns)
        )

    async def create_waitlist_entry(
        self, *, event: Event, user: User | None = None
    ) -> WaitlistEntry:
        user = user or await self.create_attendee()
        return await self.save_row(
            WaitlistEntry(event_id=event.id, user_id=user.id, created_at=self.now)
        )
