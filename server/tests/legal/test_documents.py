import html
import re
from dataclasses import replace

import pytest

from tests.support.moderation import fetch_json
from wellmet.auth.sessions import SESSION_LIFETIME
from wellmet.legal.schemas import DocumentId
from wellmet.notifications.jobs import EMAIL_RETENTION, NOTIFICATION_RETENTION


async def test_operator_contact_needs_no_sign_in(anonymous_client, settings):
    assert await fetch_json(anonymous_client, "/operator") == {
        "name": settings.operator_name,
        "supportEmail": settings.support_email,
    }


@pytest.mark.parametrize("document_id", DocumentId)
async def test_document_names_the_operator_and_the_support_address(
    anonymous_client, settings, document_id
):
    response = await anonymous_client.get(f"/legal-documents/{document_id}")

    assert settings.operator_name in response.text
    assert settings.support_email in response.text


@pytest.mark.parametrize("document_id", DocumentId)
async def test_public_page_has_all_the_text_that_the_app_shows(anonymous_client, document_id):
    document = await fetch_json(anonymous_client, f"/legal-documents/{document_id}")
    expected_texts = [
        text
        for section in document["sections"]
        for text in [section["heading"], *section["paragraphs"], *section["items"]]
    ]

    response = await anonymous_client.get(f"/legal/{document_id}")

    page_text = html.unescape(re.sub(r"<[^>]+>", "", response.text))
    assert [text for text in expected_texts if text not in page_text] == []


async def test_operator_name_stays_text_on_the_page(api, anonymous_client, context):
    settings = context.settings.model_copy(update={"operator_name": "<b>Tom & {Jerry}</b>"})
    api.state.context = replace(context, settings=settings)

    response = await anonymous_client.get("/legal/delete-account")

    assert "<b>" not in response.text
    assert "&lt;b&gt;Tom &amp; {Jerry}&lt;/b&gt; will delete it" in response.text


@pytest.mark.parametrize(
    "expected_text",
    [
        f"Notifications: {NOTIFICATION_RETENTION.days} days",
        f"e-mails we've sent you: {EMAIL_RETENTION.days} days",
        f"A sign-in lasts {SESSION_LIFETIME.days} days",
    ],
)
async def test_privacy_notice_states_the_implemented_retention(anonymous_client, expected_text):
    response = await anonymous_client.get("/legal-documents/privacy")

    assert expected_text in response.text


async def test_unknown_document_is_refused(anonymous_client):
    response = await anonymous_client.get("/legal-documents/cookies")

    assert response.status_code == 422
