from io import BytesIO

import pytest
from PIL import Image

from tests.support.assertions import assert_error
from tests.support.events import encode_image

PDF = b"%PDF-1.4\n1 0 obj<<>>endobj\n%%EOF\n"
CHINESE_TEXT = "提升泵检修规程：先断电，再挂牌。\n"


async def upload_document(client, content=PDF, **fields):
    data = {"title": "Pump manual", "category": "manuals"} | fields
    return await client.post(
        "/documents", data=data, files={"file": ("manual.pdf", content, "application/pdf")}
    )


async def create_document(client, content=PDF, **fields):
    response = await upload_document(client, content, **fields)
    assert response.status_code == 201, response.text
    return response.json()


@pytest.fixture
def list_new_files(context):
    def list_files():
        return {path for path in context.config.upload_directory.rglob("*") if path.is_file()}

    initial_files = list_files()
    return lambda: list_files() - initial_files


async def test_a_document_without_a_site_is_readable_by_any_operator(admin, operator):
    document = await create_document(admin, siteId="")

    assert (await operator.get(document["fileUrl"])).content == PDF


@pytest.mark.parametrize("suffix", ["", "/file"])
async def test_a_site_document_is_hidden_from_other_operators(factory, admin, station, suffix):
    document = await create_document(admin, siteId=station.id)
    other_operator = await factory.create_user()

    assert_error(await other_operator.get(f"/documents/{document['id']}{suffix}"), 404, "document_not_found")


async def test_the_list_has_only_visible_documents(factory, admin, operator, station):
    other_station = await factory.create_station(admin, "Hilltop")
    await create_document(admin, title="Assigned", siteId=station.id)
    await create_document(admin, title="Unassigned", siteId=other_station.id)
    await create_document(admin, title="General")

    assert [item["title"] for item in await operator.list_items("/documents")] == ["General", "Assigned"]


async def test_a_download_needs_a_token(admin, anonymous):
    document = await create_document(admin)

    assert_error(await anonymous.get(document["fileUrl"]), 401, "unauthenticated")


async def test_a_download_is_an_attachment_with_a_safe_name(admin):
    document = await create_document(admin, title='../a"b')

    headers = (await admin.get(document["fileUrl"])).headers

    assert headers["content-disposition"] == 'attachment; filename="_a_b.pdf"'
    assert headers["x-content-type-options"] == "nosniff"


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "gb18030", "utf-16"])
@pytest.mark.parametrize(
    "text",
    [
        CHINESE_TEXT,
        "水泵",
        "液位 5 m³/h，温度 20°C",
        "=" * 200 + "\n|泵|",
        "大垟 pump",
        "At 20°C",
        "停止",
        "水位 high",
        "5 μg, 20 Ω",
        "提升泵檢修規程：先斷電，再掛牌。",
    ],
)
async def test_text_is_served_as_utf8(admin, text, encoding):
    document = await create_document(admin, text.encode(encoding))

    response = await admin.get(document["fileUrl"])

    assert (response.headers["content-type"], response.text) == ("text/plain; charset=utf-8", text)


@pytest.mark.parametrize(
    ("text", "encoding"),
    [
        ("Keep the motor below 40 °C.", "cp1252"),
        ("Größe der Pumpe prüfen", "cp1252"),
        ("The pump’s seal", "cp1252"),
        ("Flow in m³/h", "cp1252"),
        ("提升泵檢修規程：先斷電，再掛牌。", "big5"),
        ("污水處理站", "big5"),
    ],
)
async def test_text_in_another_encoding_is_refused(admin, text, encoding):
    assert_error(await upload_document(admin, text.encode(encoding)), 422, "unsupported_encoding")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_an_image_is_rotated_upright_and_loses_its_metadata(admin, image_format):
    exif = Image.Exif()
    exif.update({0x0112: 6, 0x010F: "Camera maker"})
    document = await create_document(admin, encode_image((40, 20), image_format, exif=exif))

    image = Image.open(BytesIO((await admin.get(document["fileUrl"])).content))

    assert (document["mime"], image.size, dict(image.getexif())) == (Image.MIME[image_format], (20, 40), {})


@pytest.mark.parametrize(
    ("content", "code"),
    [
        (b"", "empty_file"),
        (b"PK\x03\x04\x14\x00\x06\x00word/document.xml", "unsupported_document"),
        (encode_image(image_format="GIF"), "unsupported_document"),
        (PDF[:20], "incomplete_pdf"),
        (encode_image((400, 400))[:-900], "damaged_image"),
        (encode_image((8000, 7000), "PNG", "1"), "too_many_pixels"),
    ],
    ids=["empty", "docx", "gif", "truncated-pdf", "truncated-jpeg", "56-megapixels"],
)
async def test_a_refused_file_leaves_nothing(admin, list_new_files, content, code):
    assert_error(await upload_document(admin, content), 422, code)
    assert not list_new_files()


@pytest.mark.parametrize("path", ["/documents", "/site-imports"])
@pytest.mark.parametrize(("role", "status_code"), [("anonymous", 401), ("operator", 403)])
async def test_an_unauthorized_upload_is_refused_unread(anonymous, operator, path, role, status_code):
    sent_chunks = []

    async def stream_body():
        sent_chunks.append(b"--boundary")
        yield sent_chunks[-1]

    client = anonymous if role == "anonymous" else operator
    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}
    response = await client.post(path, content=stream_body(), headers=headers)

    assert (response.status_code, sent_chunks) == (status_code, [])


async def test_a_full_disk_is_a_503_that_leaves_nothing(admin, list_new_files, monkeypatch):
    def fail_fsync(descriptor):
        raise OSError(28, "No space left on device")

    monkeypatch.setattr("weirline.file_storage.os.fsync", fail_fsync)

    assert_error(await upload_document(admin), 503, "storage_unavailable")
    assert (list_new_files(), await admin.list_items("/documents")) == (set(), [])


async def test_a_rollback_removes_the_stored_file(admin, list_new_files, monkeypatch):
    async def fail_query(session, document):
        raise ConnectionResetError

    monkeypatch.setattr("weirline.documents.service.build_document_response", fail_query)

    assert_error(await upload_document(admin), 503, "unavailable")
    assert not list_new_files()


async def test_moving_a_document_to_a_site_hides_it_from_others(factory, admin, station):
    document = await create_document(admin)

    updated = await admin.fetch_json("PATCH", f"/documents/{document['id']}", {"siteId": station.id})

    assert updated["siteName"] == "Riverside"
    assert await (await factory.create_user()).list_items("/documents") == []


async def test_deleting_a_document_removes_its_file(admin, list_new_files):
    document = await create_document(admin)

    await admin.fetch_json("DELETE", f"/documents/{document['id']}")

    assert not list_new_files()
