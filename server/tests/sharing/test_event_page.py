from datetime import UTC, datetime
from html.parser import HTMLParser

import pytest

from wellmet.events.models import EventStatus, EventType
from wellmet.photos.models import PhotoPurpose


class ParsedPage(HTMLParser):
    def __init__(self, html):
        super().__init__()
        self.tags, self.links, self.properties = [], [], {}
        self.feed(html)

    def handle_starttag(self, tag, attrs):
        attributes = dict(attrs)
        self.tags.append(tag)
        if "href" in attributes:
            self.links.append(attributes["href"])
        if "property" in attributes:
            self.properties[attributes["property"]] = attributes["content"]


async def fetch_page(anonymous_client, event):
    return ParsedPage((await anonymous_client.get(f"/share/events/{event.id}")).text)


async def test_page_links_into_the_app(anonymous_client, factory):
    event = await factory.create_event()

    assert f"wellmet://events/{event.id}" in (await fetch_page(anonymous_client, event)).links


async def test_link_preview_has_the_local_time_venue_ages_and_price(anonymous_client, factory):
    event = await factory.create_event(starts_at=datetime(2027, 4, 15, 18, 30, tzinfo=UTC))

    page = await fetch_page(anonymous_client, event)

    assert page.properties["og:description"] == (
        "Thursday 15 April, 7:30 pm · The Glasshouse, Leeds · Ages 25–35 · £22"
    )


async def test_link_preview_says_when_the_event_is_cancelled(anonymous_client, factory):
    event = await factory.create_event(status=EventStatus.CANCELLED)

    page = await fetch_page(anonymous_client, event)

    assert page.properties["og:description"].startswith("Cancelled · ")


@pytest.mark.parametrize("text", ["<b>Tom & Jerry</b>", '"></title><b>', "{{ 7 * 7 }}"])
async def test_markup_in_event_text_stays_text(anonymous_client, factory, text):
    columns = ["title", "description", "rules", "venue_name", "venue_address", "city"]
    event = await factory.create_event(**dict.fromkeys(columns, text))

    page = await fetch_page(anonymous_client, event)

    assert page.properties["og:title"] == text
    assert "b" not in page.tags


@pytest.mark.parametrize("event_type", EventType)
async def test_event_without_a_cover_has_a_default_image(anonymous_client, factory, event_type):
    page = await fetch_page(anonymous_client, await factory.create_event(type=event_type))

    response = await anonymous_client.get(page.properties["og:image"])

    assert (response.status_code, response.headers["content-type"]) == (200, "image/jpeg")


async def test_cover_photo_is_the_preview_image(anonymous_client, factory):
    photo = await factory.create_photo(
        owner=await factory.create_staff(), purpose=PhotoPurpose.COVER
    )

    page = await fetch_page(anonymous_client, await factory.create_event(cover_photo_id=photo.id))

    assert page.properties["og:image"] == f"https://api.wellmet.test/covers/{photo.id}/full"


async def test_draft_is_not_found(anonymous_client, factory):
    event = await factory.create_event(status=EventStatus.DRAFT)

    response = await anonymous_client.get(f"/share/events/{event.id}")

    assert response.status_code == 404
    assert event.title not in response.text


async def test_truncated_link_gets_a_not_found_page(anonymous_client):
    response = await anonymous_client.get("/share/events/3f2a91")

    assert response.status_code == 404
    assert "We couldn't find that event" in response.text
