"""Runs a whole journey under the production logging configuration, and searches the log."""

import json
import logging
import re

import httpx
import pytest
import structlog

from dev.jobs import run_all_jobs
from tests.support.moderation import fetch_items, get_last_code, sign_in
from wellmet.adapters.mailer import MailDeliveryError
from wellmet.core.logging import configure_logging
from wellmet.users.models import Gender

MESSAGE_TEXT = "Meet me by the lighthouse"
REPORT_NOTE = "He followed me outside"


@pytest.fixture
def restore_logging():
    root_logger = logging.getLogger()
    handlers, level = root_logger.handlers[:], root_logger.level
    configuration = structlog.get_config()
    yield
    root_logger.handlers = handlers
    root_logger.setLevel(level)
    structlog.configure(**configuration)


@pytest.fixture
async def open_http_client(server_url):
    clients = []

    def create_http_client(token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        clients.append(httpx.AsyncClient(base_url=server_url, headers=headers, trust_env=False))
        return clients[-1]

    yield create_http_client
    for http_client in clients:
        await http_client.aclose()


async def refuse_recipient(message):
    """Fail as an SMTP server does, quoting the address."""
    raise MailDeliveryError(f"550 no such user {message['To']}")


@pytest.mark.usefixtures("restore_logging")
async def test_log_has_no_code_token_address_message_or_pick(
    capfd, context, factory, mailer, staff_client, open_http_client, connect_socket, monkeypatch
):
    configure_logging()
    event = await factory.create_ended_event()
    maya = await factory.create_checked_in_attendee(event=event, gender=Gender.WOMAN)
    tom = await factory.create_checked_in_attendee(event=event)
    anonymous_client, staff = open_http_client(), open_http_client(staff_client.token)
    tokens, codes = [], []
    for user in (maya, tom):
        tokens.append((await sign_in(anonymous_client, mailer, user.email)).json()["token"])
        codes.append(get_last_code(mailer))
    maya_client, tom_client = map(open_http_client, tokens)

    await maya_client.put(f"/events/{event.id}/picks", json={"userIds": [str(tom.id)]})
    await tom_client.put(f"/events/{event.id}/picks", json={"userIds": [str(maya.id)]})
    await staff.post(f"/staff/events/{event.id}/close-round")
    [match] = await fetch_items(maya_client, "/matches")
    socket = await connect_socket(tokens[1])
    for text in (MESSAGE_TEXT, MESSAGE_TEXT * 100):
        await socket.call("message", {"matchId": match["id"], "text": text})
    report = {"reportedId": str(tom.id), "matchId": match["id"], "note": REPORT_NOTE}
    for reason in ("not a reason", "harassment"):
        await maya_client.post("/reports", json={**report, "reason": reason})
    await fetch_items(staff, "/staff/users", search=tom.email)
    export_url = httpx.URL((await maya_client.post("/me/export")).json()["url"])
    await anonymous_client.get(export_url.raw_path.decode())
    monkeypatch.setattr(mailer, "send_message", refuse_recipient)
    await anonymous_client.post("/auth/request", json={"email": maya.email})
    await run_all_jobs(context)
    await maya_client.delete("/me")

    log = "".join(capfd.readouterr())
    # A pick or a match would appear as one of the two user ids.
    private_values = [*tokens, maya.email, tom.email, str(maya.id), str(tom.id)]
    private_values += [MESSAGE_TEXT, REPORT_NOTE, export_url.params["signature"]]
    logged_events = {json.loads(line)["event"] for line in log.splitlines()}
    assert {"request", "sign_in_code_not_sent"} <= logged_events
    assert [value for value in private_values if value in log] == []
    # Six digits also occur by chance inside timestamps and request ids.
    assert [code for code in codes if re.search(rf"(?<![\w.]){code}\b", log)] == []
