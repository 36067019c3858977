from io import BytesIO

import pytest
from PIL import ExifTags, Image

from wellmet.photos.models import PhotoPurpose
from wellmet.photos.service import purge_unused_photos


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (1600, 1200), "red")).save(output, image_format, **options)
    return output.getvalue()


async def upload_photo(client, content, purpose="profile"):
    return await client.post(
        "/photos", params={"purpose": purpose}, files={"file": ("photo.jpg", content, "image/jpeg")}
    )


async def upload_and_download(client, content):
    url = (await upload_photo(client, content)).json()["url"]
    return Image.open(BytesIO((await client.get(url)).content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_profile_photo_becomes_a_1080_px_square_jpeg(client, image_format):
    image = await upload_and_download(client, encode_image(image_format=image_format))

    assert (image.format, image.size) == ("JPEG", (1080, 1080))


async def test_metadata_is_removed(client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    image = await upload_and_download(client, encode_image(exif=exif, comment="home address"))

    assert not image.getexif()
    assert "comment" not in image.info


async def test_photo_is_rotated_by_its_exif_orientation(client):
    source = Image.new("L", (200, 200), "black")
    source.paste("white", (0, 0, 100, 200))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = await upload_and_download(client, encode_image(source, exif=exif))

    assert image.getpixel((1000, 50)) == (255, 255, 255)


async def test_photo_with_a_mistyped_exif_tag_is_still_rotated(client):
    source = Image.new("L", (200, 200), "black")
    source.paste("white", (0, 0, 100, 200))
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.XResolution: 72.0})
    # Make holds text, and here gets the resolution's rational number.
    mistyped_exif = exif.tobytes().replace(
        ExifTags.Base.XResolution.to_bytes(2), ExifTags.Base.Make.to_bytes(2)
    )

    image = await upload_and_download(client, encode_image(source, exif=mistyped_exif))

    assert image.getpixel((1000, 50)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content", [b"", b"<svg></svg>", encode_image()[:2000]], ids=["empty", "svg", "truncated"]
)
async def test_content_that_is_not_an_image_is_refused(client, content):
    response = await upload_photo(client, content)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_photo")


async def test_image_over_50_megapixels_is_refused(client):
    response = await upload_photo(client, encode_image(Image.new("1", (8000, 7000)), "PNG"))

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_large")


async def test_file_over_10_mb_is_refused(client):
    response = await upload_photo(client, bytes(11 * 1024 * 1024))

    assert response.status_code == 413


async def test_profile_photo_needs_its_signature(client):
    url = (await client.get("/me")).json()["photoUrls"][0]

    response = await client.get(url.split("&signature=")[0])

    assert response.status_code == 403


async def test_profile_photo_url_expires_within_48_hours(client, clock):
    url = (await client.get("/me")).json()["photoUrls"][0]
    clock.advance_time(hours=48)

    assert (await client.get(url)).status_code == 403


async def test_profile_photo_is_not_served_as_a_cover(client):
    response = await client.get(f"/covers/{client.user.photo_ids[0]}/full")

    assert response.status_code == 404


async def test_cover_is_public_and_keeps_its_proportions(staff_client, anonymous_client):
    url = (await upload_photo(staff_client, encode_image(), "cover")).json()["url"]

    response = await anonymous_client.get(url)

    assert Image.open(BytesIO(response.content)).size == (1080, 810)


async def test_attendee_cannot_upload_a_cover(client):
    response = await upload_photo(client, encode_image(), "cover")

    assert response.status_code == 403


@pytest.mark.parametrize(("hours", "expected_status"), [(23, 200), (24, 404)])
async def test_unused_upload_is_purged_after_a_day(client, context, clock, hours, expected_status):
    url = (await upload_photo(client, encode_image())).json()["url"]
    clock.advance_time(hours=hours)

    await purge_unused_photos(context)

    assert (await client.get(url)).status_code == expected_status


async def test_purge_keeps_a_photo_on_a_profile(client, context, factory):
    photo = await factory.create_photo(owner=client.user, usage_check_at=factory.now)
    await factory.update_row(client.user, photo_ids=[photo.id])

    await purge_unused_photos(context)

    url = (await client.get("/me")).json()["thumbnailUrl"]
    assert (await client.get(url)).status_code == 200


async def test_purge_keeps_an_events_cover(staff_client, context, factory):
    photo = await factory.create_photo(
        owner=staff_client.user, purpose=PhotoPurpose.COVER, usage_check_at=factory.now
    )
    await factory.create_event(cover_photo_id=photo.id)

    await purge_unused_photos(context)

    assert (await staff_client.get(f"/covers/{photo.id}/full")).status_code == 200


async def test_photo_removed_from_a_profile_is_purged(client, context, factory):
    user = (await client.get("/me")).json()
    new_photo = await factory.create_photo(owner=client.user)
    await client.put("/me/profile", json=user | {"photoIds": [str(new_photo.id)]})

    await purge_unused_photos(context)

    assert (await client.get(user["photoUrls"][0])).status_code == 404
