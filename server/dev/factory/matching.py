from dev.factory.bookings import BookingFactory


class MatchingFactory(BookingFactory):
    pass
