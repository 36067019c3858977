from dev.payments import InProcessHttpClient
from dev.processor.api import Processor
from wellmet.adapters.stripe_gateway import StripeGateway


class FakePaymentGateway(StripeGateway):
    """The real gateway on the processor stand-in. Callbacks wait until a test delivers them."""

    def __init__(self, settings):
        self.processor = Processor()
        super().__init__(settings, InProcessHttpClient(self.processor))
