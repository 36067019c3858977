from dev.examples.catalogue import Catalogue
from dev.examples.factory import ExampleFactory
from dev.examples.requests import Example, parse_query
from dev.factory.users import read_portrait
from wellmet.photos.models import PhotoPurpose
from wellmet.photos.service import release_photos
from wellmet.photos.urls import build_profile_photo_url

catalogue = Catalogue()


@catalogue.add_routes("POST /photos")
async def arrange_upload(factory: ExampleFactory) -> Example:
    user = await factory.create_attendee()
    await factory.create_rows(factory.create_photo, owner=user)
    files = {"file": ("portrait.jpg", read_portrait(user.first_name, user.gender))}
    return Example(await factory.create_token(user=user), files=files)


@catalogue.add_routes("GET /photos/{photo_id}/{size}")
async def arrange_profile_photo(factory: ExampleFactory) -> Example:
    photo, *_ = await factory.create_rows(factory.create_photo, owner=await factory.create_user())
    url = build_profile_photo_url(factory.context.settings, photo.id, now=factory.now)
    return Example(path={"photo_id": photo.id, "size": "full"}, query=parse_query(url))


@catalogue.add_routes("GET /covers/{photo_id}/{size}")
async def arrange_cover(factory: ExampleFactory) -> Example:
    photo, *_ = await factory.create_rows(
        factory.create_photo, owner=await factory.create_staff(), purpose=PhotoPurpose.COVER
    )
    return Example(path={"photo_id": photo.id, "size": "full"})


@catalogue.add_job("purge_unused_photos")
async def arrange_unused_photos(factory: ExampleFactory) -> None:
    photos = await factory.create_rows(factory.create_photo, owner=await factory.create_user())
    async with factory.context.database.begin_transaction() as session:
        await release_photos(session, [photo.id for photo in photos], now=factory.now)
