class FakePaymentGateway:
    def __init__(self, settings):
        self._settings = settings
