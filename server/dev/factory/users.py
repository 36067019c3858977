import zlib
from datetime import date, timedelta
from functools import cache
from pathlib import Path
from uuid import uuid4

from dev.factory.base import BaseFactory
from wellmet.auth.sessions import create_session_token
from wellmet.photos.models import Photo, PhotoPurpose, PhotoSize
from wellmet.photos.service import get_file_key
from wellmet.users.models import Gender, Role, User

PORTRAIT_DIRECTORY = Path(__file__).parents[1] / "portraits"


@cache
def read_portrait(first_name: str, gender: Gender) -> bytes:
    """Return the portrait drawn for first_name, or else always the same one of gender."""
    paths = sorted(PORTRAIT_DIRECTORY.glob(f"{gender}-*.jpg"))
    default_path = paths[zlib.crc32(first_name.encode()) % len(paths)]
    named_paths = (path for path in paths if path.stem == f"{gender}-{first_name.lower()}")
    return next(named_paths, default_path).read_bytes()


class UserFactory(BaseFactory):
    async def create_user(self, **columns: object) -> User:
        """Create an account that has no profile yet."""
        defaults = {"email": f"user-{uuid4().hex[:12]}@wellmet.test", "created_at": self.now}
        return await self.save_row(User(**(defaults | columns)))

    async def create_staff(self, **columns: object) -> User:
        return await self.create_user(role=Role.STAFF, **columns)

    async def create_attendee(
        self,
        *,
        first_name: str = "Maya",
        gender: Gender = Gender.WOMAN,
        age: int = 29,
        **columns: object,
    ) -> User:
        """Create an account with a complete profile, interested in every gender by default."""
        photo_id = uuid4()
        last_birthday = self.now - timedelta(days=60)
        defaults = {
            "first_name": first_name,
            "gender": gender,
            "birth_date": date(last_birthday.year - age, last_birthday.month, 4),
            "interested_in": list(Gender),
            "city": "Leeds",
            "bio": "Happiest on a long walk that ends at a good pub.",
            "photo_ids": [photo_id],
            "matching_consent_at": self.now,
        }
        user = await self.create_user(**(defaults | columns))
        await self.create_photo(owner=user, id=photo_id)
        return user

    async def create_photo(
        self, *, owner: User, purpose: PhotoPurpose = PhotoPurpose.PROFILE, **columns: object
    ) -> Photo:
        photo = Photo(owner_id=owner.id, purpose=purpose, created_at=self.now, **columns)
        await self.save_row(photo)
        content = read_portrait(owner.first_name or "", owner.gender or Gender.WOMAN)
        for size in PhotoSize:
            key = get_file_key(photo.id, purpose=purpose, size=size)
            await self.context.photo_store.write_file(key, content)
        return photo

    async def create_token(self, *, user: User) -> str:
        async with self.context.database.begin_transaction() as session:
            return await create_session_token(
                session, self.context.settings, user_id=user.id, now=self.now
            )
