import pytest
from sqlalchemy import select

from wellmet.cli import grant_staff, main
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
