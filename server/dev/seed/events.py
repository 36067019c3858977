"""The seed's events: every type and sale state, dated relative to now."""

from datetime import UTC, datetime, timedelta
from uuid import NAMESPACE_OID, uuid5
from zoneinfo import ZoneInfo

from dev.factory import Factory
from wellmet.events.models import Event, EventStatus, EventType, PairingFormat
from wellmet.users.age import DEFAULT_TIME_ZONE
from wellmet.users.models import Gender


async def create_events(factory: Factory) -> dict[str, Event]:
    """Create the events and return them by their part in the seed."""
    now = factory.now
    this_hour = now.replace(minute=0, second=0, microsecond=0)

    def get_instant(day_offset: int, hour: int, minute: int = 0) -> datetime:
        day = this_hour.astimezone(ZoneInfo(DEFAULT_TIME_ZONE)) + timedelta(days=day_offset)
        return day.replace(hour=hour, minute=minute).astimezone(UTC)

    columns_by_key = {
        "tonight": {
            "title": "Six Dates by Candlelight",
            "description": "Six unhurried dates in a room full of plants, with a drink on arrival. "
            "Your host keeps the time and tells you where to sit, so all you do is talk.",
            "starts_at": max(get_instant(0, 19, 30), this_hour + timedelta(minutes=45)),
            "capacity": 12,
            "seat_quotas": {Gender.WOMAN: 6, Gender.MAN: 6},
            "pairing_format": PairingFormat.WOMEN_MEET_MEN,
            "price_pence": 1800,
        },
        "on_sale": {
            "title": "Twelve Dates, One Night",
            "description": "Twelve five-minute dates, a break at the bar and no awkward swapping "
            "of numbers. Pick your favourites afterwards and we'll tell you if it's mutual.",
            "starts_at": get_instant(5, 19, 30),
            "seat_quotas": {Gender.WOMAN: 12, Gender.MAN: 12},
            "pairing_format": PairingFormat.WOMEN_MEET_MEN,
        },
        "early_access": {
            "title": "The Mirror Ball Disco",
            "type": EventType.PARTY,
            "description": "Two floors, one mirror ball and a room where everyone is single. Our "
            "hosts make the first introductions, so it's easy to come on your own.",
            "venue_name": "The Wool Exchange",
            "venue_address": "14 Canal Wharf",
            "starts_at": get_instant(7, 21),
            "ends_at": get_instant(8, 1),
            "capacity": 240,
            "price_pence": 1500,
            "early_access_from": get_instant(-1, 10),
            "public_sale_from": get_instant(3, 10),
        },
        "free": {
            "title": "Harbourside Sunrise 5k",
            "type": EventType.RUN_CLUB,
            "description": "A flat, chatty loop of the harbour in three pace groups, then coffee.",
            "rules": "Nobody gets left behind. Headphones stay at home.",
            "venue_name": "The Boat Shed",
            "venue_address": "2 Wapping Quay",
            "city": "Bristol",
            "starts_at": get_instant(8, 8),
            "ends_at": get_instant(8, 10),
            "age_min": 21,
            "age_max": 40,
            "capacity": 60,
            "price_pence": 0,
        },
        "sold_out": {
            "title": "Quiz for One, Table for Six",
            "type": EventType.OTHER,
            "description": "Come alone and join a team of five other singles. Supper is included.",
            "venue_name": "The Tanner's Arms",
            "venue_address": "51 Meanwood Road",
            "starts_at": get_instant(11, 19),
            "capacity": 6,
            "price_pence": 1250,
        },
        "other_age_band": {
            "title": "Soul and Motown Social",
            "type": EventType.PARTY,
            "description": "A live band, a proper dance floor and a quiet bar for talking.",
            "venue_name": "The Cotton Rooms",
            "venue_address": "27 Dale Street",
            "city": "Manchester",
            "starts_at": get_instant(13, 20),
            "age_min": 50,
            "age_max": 70,
            "capacity": 120,
            "price_pence": 1800,
        },
        "everyone_format": {
            "title": "Queer Speed Dating",
            "description": "Everyone meets everyone, four minutes at a time. Friends count too.",
            "venue_name": "The Print Room",
            "venue_address": "90 Kingsland Road",
            "city": "London",
            "starts_at": get_instant(16, 19),
            "age_min": 21,
            "age_max": 32,
            "capacity": 20,
            "price_pence": 2000,
            "pairing_format": PairingFormat.EVERYONE,
        },
        "not_open": {
            "title": "Singles Ceilidh",
            "type": EventType.PARTY,
            "description": "A caller teaches every dance, and every dance brings a new partner.",
            "venue_name": "Old Town Assembly Hall",
            "venue_address": "5 Candlemaker Row",
            "city": "Edinburgh",
            "starts_at": get_instant(27, 19, 30),
            "age_min": 28,
            "age_max": 45,
            "capacity": 160,
            "price_pence": 1600,
            "early_access_from": get_instant(6, 10),
            "public_sale_from": get_instant(9, 10),
        },
        "draft": {
            "title": "Canal Loop 5k",
            "type": EventType.RUN_CLUB,
            "description": "An easy towpath run, with pastries at the finish.",
            "venue_name": "Lock Keeper Café",
            "venue_address": "1 Granary Wharf",
            "starts_at": get_instant(15, 9, 30),
            "ends_at": get_instant(15, 11, 30),
            "capacity": 40,
            "price_pence": 500,
            "status": EventStatus.DRAFT,
        },
        "picks_open": {
            "title": "Rooftop Mixer",
            "type": EventType.PARTY,
            "description": "Blankets, fire pits and the best view in the city.",
            "venue_name": "The Eyrie",
            "venue_address": "40 Albion Street",
            "starts_at": this_hour - timedelta(hours=8),
            "capacity": 30,
            "price_pence": 1200,
        },
        "matched_recently": {
            "title": "Roundhay Social 5k",
            "type": EventType.RUN_CLUB,
            "description": "Two laps of the lake and one hill, with coffee at the top.",
            "venue_name": "Lakeside Café",
            "venue_address": "Roundhay Park",
            "starts_at": get_instant(-2, 9, 30),
            "price_pence": 500,
            "status": EventStatus.COMPLETED,
            "matching_closed_at": get_instant(-1, 12, 30),
        },
        "matched_last_week": {
            "title": "Board Games and Bao",
            "type": EventType.OTHER,
            "description": "Quick games, new tablemates every half hour and all the bao you like.",
            "venue_name": "Chance & Co",
            "venue_address": "19 Call Lane",
            "starts_at": this_hour - timedelta(days=7, hours=22),
            "price_pence": 1400,
            "status": EventStatus.COMPLETED,
            "matching_closed_at": this_hour - timedelta(days=6, hours=19),
        },
    }
    # The app chooses a default cover's palette by event id, so fixed ids keep the covers stable.
    return {
        key: await factory.create_event(id=uuid5(NAMESPACE_OID, f"seed-{key}"), **columns)
        for key, columns in columns_by_key.items()
    }
