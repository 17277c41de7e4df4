from io import BytesIO
from uuid import uuid4

from PIL import Image


def encode_image(size=(640, 480), image_format="JPEG", mode="RGB", **options):
    content = BytesIO()
    Image.new(mode, size, "teal").save(content, image_format, **options)
    return content.getvalue()


async def post_photo(client, content=None, photo_id=None):
    files = {"file": ("photo.jpg", content or encode_image(), "image/jpeg")}
    return await client.post("/photos", data={"id": photo_id or str(uuid4())}, files=files)


async def upload_photo(client, **options):
    response = await post_photo(client, **options)
    assert response.is_success, response.text
    return response.json()["url"]


def build_event_body(**fields):
    return {"id": str(uuid4()), "type": "inspection", "note": "Pumps run smoothly"} | fields


async def post_event(client, station, **fields):
    return await client.post(f"/sites/{station.id}/events", json=build_event_body(**fields))


async def create_event(client, station, **fields):
    return await client.fetch_json("POST", f"/sites/{station.id}/events", build_event_body(**fields))


async def unassign_operators(admin, station):
    await admin.fetch_json("PUT", f"/sites/{station.id}/operators", {"operatorIds": []})
