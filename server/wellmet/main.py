"""Production entry point: uvicorn wellmet.main:app"""

from wellmet.adapters.mailer import SmtpMailer
from wellmet.adapters.photo_store import FilePhotoStore
from wellmet.adapters.stripe_gateway import StripeGateway
from wellmet.app import create_app
from wellmet.core.clock import SystemClock
from wellmet.core.context import Adapters
from wellmet.core.database import Database
from wellmet.core.garbage_collection import configure_garbage_collector
from wellmet.core.logging import configure_logging
from wellmet.core.settings import Settings, load_settings
from wellmet.notifications.push_sender import SocketPushSender

settings = load_settings(Settings)
configure_logging()
clock = SystemClock()
database = Database(settings.database_url)

app = create_app(
    settings,
    Adapters(
        clock=clock,
        database=database,
        mailer=SmtpMailer(settings),
        payment_gateway=StripeGateway(settings),
        photo_store=FilePhotoStore(settings.photo_directory),
        push_sender=SocketPushSender(database),
    ),
)
configure_garbage_collector()
