from dev.factory.bookings import BookingFactory


class FeedbackFactory(BookingFactory):
    pass
