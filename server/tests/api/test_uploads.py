import pytest
from PIL import Image

from tests.support.events import encode_image
from weirline import images
from weirline.site_imports import sheets

PHOTO_FIELDS = {"id": "7f0c2b1e-5d0a-4c53-9a55-3f1f6f4f9a10"}
DOCUMENT_FIELDS = {"title": "Drawing", "category": "manuals"}
CSV = b"Site name,Site type,Latitude,Longitude\nHilltop,Pump room,30.6,119.7\n"


@pytest.mark.parametrize(
    ("path", "fields", "content", "module", "function_name"),
    [
        ("/photos", PHOTO_FIELDS, encode_image(), images, "reencode_image"),
        ("/documents", DOCUMENT_FIELDS, encode_image(), images, "reencode_image"),
        ("/site-imports", {}, CSV, sheets, "decode_csv"),
    ],
    ids=["photo", "document", "import"],
)
async def test_upload_holds_no_connection_while_it_is_decoded(
    context, admin, monkeypatch, path, fields, content, module, function_name
):
    pool = context.session_factory.kw["bind"].pool
    decode_file = getattr(module, function_name)
    connection_counts = []

    def count_connections_and_decode(source):
        connection_counts.append(pool.checkedout())
        return decode_file(source)

    monkeypatch.setattr(module, function_name, count_connections_and_decode)

    response = await admin.post(path, data=fields, files={"file": ("file", content)})

    assert (response.is_success, connection_counts) == (True, [0])


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize(
    ("valid_bytes", "malformed_bytes"),
    [
        (b"\x01\x1a\x00\x05", b"\x01\x02\x00\x05"),
        (b"\x01\x1a\x00\x05", b"\x01\x1a\x00\x07"),
        (b"MM\x00*", b"XX\x00*"),
    ],
    ids=["wrong-tag", "wrong-type", "wrong-header"],
)
async def test_photo_with_malformed_exif_is_stored(operator, image_format, valid_bytes, malformed_bytes):
    exif = Image.Exif()
    exif.update({0x0112: 6, 0x011A: 72.0})
    content = encode_image((40, 20), image_format, exif=exif.tobytes().replace(valid_bytes, malformed_bytes))

    response = await operator.post("/photos", data=PHOTO_FIELDS, files={"file": ("file", content)})

    assert response.status_code == 201, response.text
