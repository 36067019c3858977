from dev.factory.bookings import BookingFactory


class NotificationFactory(BookingFactory):
    pass
