from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from tests.support.assertions import assert_error
from tests.support.events import (
    create_event,
    encode_image,
    post_event,
    post_photo,
    unassign_operators,
    upload_photo,
)
from weirline.photos.jobs import PHOTO_CLEANUP_JOB
from weirline.scheduler import run_job


async def download_image(client, url, **params):
    return Image.open(BytesIO((await client.get(url, params=params)).content))


def count_stored_files(context):
    return len(list(context.config.upload_directory.glob("photos/*")))


async def test_a_photo_is_stored_upright_and_without_metadata(operator):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = await download_image(operator, await upload_photo(operator, content=encode_image(exif=exif)))

    assert (image.size, dict(image.getexif())) == ((480, 640), {})


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_the_thumbnail_is_a_small_jpeg(operator, image_format):
    url = await upload_photo(operator, content=encode_image(image_format=image_format))

    thumbnail = await download_image(operator, url, size="thumbnail")

    assert (thumbnail.format, thumbnail.size) == ("JPEG", (320, 320))


async def test_a_file_that_is_not_an_image_is_refused(operator):
    assert_error(await post_photo(operator, b"%PDF-1.7"), 422, "unsupported_image")


async def test_an_oversized_photo_is_refused(operator):
    assert_error(await post_photo(operator, bytes(6 * 1024 * 1024)), 413, "body_too_large")


async def test_a_repeated_upload_stores_no_second_copy(context, operator):
    photo_id = str(uuid4())
    url = await upload_photo(operator, photo_id=photo_id)
    file_count = count_stored_files(context)

    assert await upload_photo(operator, photo_id=photo_id) == url
    assert count_stored_files(context) == file_count


async def test_the_id_of_another_users_photo_is_refused(admin, operator):
    photo_id = str(uuid4())
    await upload_photo(admin, photo_id=photo_id)

    assert_error(await post_photo(operator, photo_id=photo_id), 409, "photo_id_in_use")


async def test_only_its_uploader_reads_an_unattached_photo(admin, operator):
    assert_error(await admin.get(await upload_photo(operator)), 404, "not_found")


async def test_only_its_uploader_attaches_a_photo(admin, operator, station):
    url = await upload_photo(operator)

    assert_error(await post_event(admin, station, photoUrls=[url]), 422, "photo_not_found")


async def test_a_photo_belongs_to_one_event(operator, station):
    url = await upload_photo(operator)
    await create_event(operator, station, photoUrls=[url])

    assert_error(await post_event(operator, station, photoUrls=[url]), 422, "photo_not_found")


async def test_an_attached_photo_has_the_visibility_of_its_event(admin, operator, station):
    url = await upload_photo(operator)
    await create_event(operator, station, photoUrls=[url])
    await unassign_operators(admin, station)

    assert ((await admin.get(url)).status_code, (await operator.get(url)).status_code) == (200, 404)


async def test_an_edit_replaces_and_reorders_photos(operator, station):
    kept, removed, added = [await upload_photo(operator) for _ in range(3)]
    event = await create_event(operator, station, photoUrls=[kept, removed])

    edited = await operator.fetch_json("PATCH", f"/events/{event['id']}", {"photoUrls": [added, kept]})

    assert edited["photoUrls"] == [added, kept]


@pytest.mark.parametrize(("age_days", "removed_file_count"), [(6, 0), (8, 2)])
async def test_the_job_removes_only_old_unattached_photos(
    context, clock, operator, station, age_days, removed_file_count
):
    await create_event(operator, station, photoUrls=[await upload_photo(operator)])
    await upload_photo(operator)
    file_count = count_stored_files(context)
    clock.advance_time(timedelta(days=age_days))

    await run_job(context, PHOTO_CLEANUP_JOB)

    assert count_stored_files(context) == file_count - removed_file_count


async def test_a_removed_photo_can_be_uploaded_again_under_its_id(context, clock, operator, station):
    photo_id = str(uuid4())
    url = await upload_photo(operator, photo_id=photo_id)
    clock.advance_time(timedelta(weeks=3))
    await run_job(context, PHOTO_CLEANUP_JOB)
    assert_error(await post_event(operator, station, photoUrls=[url]), 422, "photo_not_found")

    await upload_photo(operator, photo_id=photo_id)

    assert (await create_event(operator, station, photoUrls=[url]))["photoUrls"] == [url]
