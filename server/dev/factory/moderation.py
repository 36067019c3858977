from dev.factory.bookings import BookingFactory


class ModerationFactory(BookingFactory):
    pass
