import pytest

from tests.support.moderation import fetch_all_pages


async def search_emails(staff_client, search, **params):
    members = await fetch_all_pages(staff_client, "/staff/users", search=search, **params)
    return [member["email"] for member in members]


@pytest.mark.parametrize(
    ("first_name", "search"),
    [
        ("Maya", "  MAY "),
        ("Zoë", "zoe"),
        ("Zoe", "Zoë"),
        ("Éowyn", "eow"),
        ("D'Arcy", "d’a"),
        ("Mary Jane", "mary j"),
        ("美咲", "美"),
    ],
)
async def test_name_matches_by_prefix_as_people_type_it(staff_client, factory, first_name, search):
    user = await factory.create_attendee(first_name=first_name)
    await factory.create_attendee(first_name="Tom")

    assert await search_emails(staff_client, search) == [user.email]


@pytest.mark.parametrize("search", ["runner", "Runner.29@Example.com "])
async def test_address_matches_by_prefix(staff_client, factory, search):
    await factory.create_user(email="runner.29@example.com")

    assert await search_emails(staff_client, search) == ["runner.29@example.com"]


@pytest.mark.parametrize("search", ["%", "_", "\\", "aya"])
async def test_wildcards_and_inner_text_match_nothing(staff_client, client, search):
    assert await search_emails(staff_client, search) == []


@pytest.mark.parametrize("limit", [1, 2, 3, 20])
async def test_pages_list_name_matches_then_address_matches_once_each(staff_client, factory, limit):
    await factory.create_attendee(first_name="Tom", email="sam.b@example.com")
    await factory.create_attendee(first_name="Samira", email="sam.c@example.com")
    await factory.create_attendee(first_name="Sam", email="z@example.com")
    await factory.create_user(email="sam.a@example.com")

    assert await search_emails(staff_client, "sam", limit=limit) == [
        "z@example.com",
        "sam.c@example.com",
        "sam.a@example.com",
        "sam.b@example.com",
    ]


async def test_empty_search_lists_every_member(staff_client, client):
    assert await search_emails(staff_client, "") == [client.user.email, staff_client.user.email]


async def test_deleted_account_is_not_listed(staff_client, client):
    await client.delete("/me")

    assert await search_emails(staff_client, "") == [staff_client.user.email]
