import pytest
from sqlalchemy import delete, func, select
from sqlalchemy.exc import InternalError

from wellmet.users.models import User


@pytest.mark.parametrize(
    ("name", "expected_value"), [("statement_timeout", "15s"), ("lock_timeout", "5s")]
)
async def test_transactions_have_timeouts(database, name, expected_value):
    async with database.begin_transaction() as session:
        assert await session.scalar(select(func.current_setting(name))) == expected_value


async def test_read_session_cannot_write(database):
    async with database.open_read_session() as session:
        with pytest.raises(InternalError, match="read-only"):
            await session.execute(delete(User))


async def test_transaction_rolls_back_when_its_block_raises(database, factory):
    user = await factory.create_user()

    with pytest.raises(LookupError):
        async with database.begin_transaction() as session:
            await session.execute(delete(User))
            raise LookupError

    assert await database.fetch_rows(select(User.id)) == [(user.id,)]
