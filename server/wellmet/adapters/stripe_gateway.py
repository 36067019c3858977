from wellmet.core.settings import Settings


class StripeGateway:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
