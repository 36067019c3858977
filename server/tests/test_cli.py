import asyncio

import pytest
from sqlalchemy import select

from wellmet.cli import delete_account, grant_staff, main
from wellmet.users.models import Role, User


@pytest.fixture(autouse=True)
def set_database_url(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)


async def test_grant_staff_creates_a_missing_account(database):
    await grant_staff("host@example.com")

    rows = await database.fetch_rows(select(User.email, User.role))
    assert rows == [("host@example.com", Role.STAFF)]


async def test_grant_staff_promotes_an_existing_account(client):
    await grant_staff(client.user.email)

    assert (await client.get("/me")).json()["role"] == "staff"


def test_malformed_address_is_refused(monkeypatch, capsys):
    monkeypatch.setattr("sys.argv", ["cli", "grant-staff", "host"])

    with pytest.raises(SystemExit):
        main()

    assert "email='host' is invalid" in capsys.readouterr().err


async def test_delete_account_erases_the_account_of_an_address(client, factory):
    await delete_account(client.user.email)

    user = await factory.reload_row(client.user)
    assert (user.email, user.first_name) == (None, None)


@pytest.mark.usefixtures("database")
async def test_delete_account_exits_naming_an_unknown_address(monkeypatch):
    monkeypatch.setattr("sys.argv", ["cli", "delete-account", "Nobody@example.com"])

    def run_command():
        with pytest.raises(SystemExit) as exit_info:
            main()
        return exit_info.value.code

    # main starts its own event loop.
    message = await asyncio.to_thread(run_command)

    assert message == "not_found: no account has email='nobody@example.com'"
