"""Everything that one user can fetch or is sent, in a form that two test runs can compare."""

import itertools
import re

from sqlalchemy import select, union

from tests.support.moderation import create_export_url
from tests.support.operations import OPERATIONS
from wellmet.bookings.models import Booking
from wellmet.events.models import Event
from wellmet.matching.models import Match
from wellmet.users.models import User

# For each path parameter, its values in an order that does not depend on random ids.
ID_STATEMENTS = {
    "event_id": select(Event.id).order_by(Event.starts_at),
    "booking_id": select(Booking.id).join(User).order_by(User.email),
    "match_id": select(Match.id).order_by(Match.created_at),
    "user_id": select(User.id).order_by(User.email),
}
UUID_PATTERN = r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}"
SIGNATURE_PATTERN = r"[0-9a-f]{64}"


async def list_readable_paths(database):
    """Return the path of every GET route, for every stored row that it can name."""
    ids = {name: await database.fetch_rows(statement) for name, statement in ID_STATEMENTS.items()}
    paths = []
    for operation in OPERATIONS:
        if operation.method == "GET":
            names = re.findall(r"{(\w+)}", operation.path)
            for rows in itertools.product(*(ids.get(name, []) for name in names)):
                values = {name: row.id for name, row in zip(names, rows, strict=True)}
                paths.append(operation.path.format(**values))
    return paths


class Transcript:
    """Needs a context whose mailer and push_sender are the recording fakes."""

    def __init__(self, context, client):
        self._context = context
        self._client = client
        self._lines = []

    async def record_state(self):
        context, client = self._context, self._client
        for path in [*await list_readable_paths(context.database), await create_export_url(client)]:
            response = await client.get(path)
            self._lines.append(f"{path} {response.status_code} {response.text}")
        self._lines += [
            f"{message['Subject']} {message.get_body(subtype).get_content()}"
            for message in context.mailer.messages
            for subtype in ("plain", "html")
            if message["To"] == client.user.email
        ]
        self._lines += [
            str(push) for push in context.push_sender.pushes if push.user_id == client.user.id
        ]

    async def fetch_normalized_lines(self):
        """Return the lines with each random value replaced by the index of its first use."""
        references = await self._context.database.fetch_rows(
            union(select(Booking.code), select(Booking.payment_ref))
        )
        patterns = [*(re.escape(value) for (value,) in references), UUID_PATTERN, SIGNATURE_PATTERN]
        indexes = {}

        def replace_value(match):
            return f"<{indexes.setdefault(match.group(), len(indexes))}>"

        return [re.sub("|".join(patterns), replace_value, line) for line in self._lines]
