"""The boundaries of the size and length limits that apply to several features."""

import pytest

from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.events import encode_image, post_event, post_photo

MEGABYTE = 1024 * 1024
PDF = b"%PDF-1.4\n%%EOF\n"
CSV = b"Site name,Site type,Latitude,Longitude\nHilltop,Pump room,30.6,119.7\n"


async def post_photo_of_size(client, size_bytes):
    return await post_photo(client, encode_image().ljust(size_bytes, b"\x00"))


async def post_document_of_size(client, size_bytes):
    files = {"file": ("manual.pdf", PDF.ljust(size_bytes - len(PDF)) + PDF)}
    return await client.post("/documents", data={"title": "Manual", "category": "manuals"}, files=files)


async def post_import_of_size(client, size_bytes):
    blank_rows = (b" " * 1023 + b"\n") * (size_bytes // 1024)
    return await client.post("/site-imports", files={"file": ("sites.csv", (CSV + blank_rows)[:size_bytes])})


for_each_file_limit = pytest.mark.parametrize(
    ("post_file", "limit_mb"),
    [(post_photo_of_size, 5), (post_import_of_size, 5), (post_document_of_size, 50)],
)


@for_each_file_limit
async def test_file_at_limit_is_accepted(admin, post_file, limit_mb):
    assert (await post_file(admin, limit_mb * MEGABYTE)).is_success


@for_each_file_limit
async def test_file_one_byte_over_limit_is_refused(admin, post_file, limit_mb):
    assert_error(await post_file(admin, limit_mb * MEGABYTE + 1), 413, "body_too_large")


async def test_photo_over_50_megapixels_is_refused(operator):
    content = encode_image((10_001, 5_000), "PNG", mode="1")

    assert_error(await post_photo(operator, content), 422, "too_many_pixels")


async def test_name_of_100_characters_is_accepted(admin, station):
    assert (await admin.patch(f"/sites/{station.id}", json={"name": "泵" * 100})).is_success


async def test_name_of_101_characters_is_refused(admin, station):
    assert_invalid_field(await admin.patch(f"/sites/{station.id}", json={"name": "泵" * 101}), "name")


async def test_note_of_2000_characters_is_accepted(operator, station):
    assert (await post_event(operator, station, note="泵" * 2000)).is_success


async def test_note_of_2001_characters_is_refused(operator, station):
    assert_invalid_field(await post_event(operator, station, note="泵" * 2001), "note")


async def test_page_size_of_500_is_accepted(admin):
    assert (await admin.get("/users", params={"limit": 500})).is_success
