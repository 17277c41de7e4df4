"""One record of every kind, all belonging to one site and its operator."""

from dataclasses import dataclass
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile, is_zipfile

from PIL import Image

# Occurs in every text that only the site's operator and admins may read.
MARKER = "Confidential"


@dataclass
class PrivateRecords:
    # The IDs by the name of their path parameter.
    ids: dict[str, str]

    def find_leaks(self, response):
        """Return the marker and the private IDs that occur in the body of `response`."""
        content = response.content
        if is_zipfile(BytesIO(content)):
            workbook = ZipFile(BytesIO(content))
            content = b"".join(workbook.read(name) for name in workbook.namelist())
        return [text for text in [MARKER, *self.ids.values()] if text.encode() in content]


def create_png():
    output = BytesIO()
    Image.new("RGB", (8, 8)).save(output, "PNG")
    return output.getvalue()


async def upload_file(client, url, data, file):
    response = await client.post(url, data=data, files={"file": file})
    assert response.is_success, response.text
    return response.json()


async def create_private_records(admin, owner, station, now):
    photo_id, track_id = str(uuid4()), str(uuid4())
    await admin.fetch_json("PATCH", f"/points/{station.point_id}", {"name": f"{MARKER} level"})
    await admin.fetch_json("PATCH", f"/devices/{station.device_id}", {"name": f"{MARKER} pump"})
    await station.send_levels(6)
    [alarm] = await owner.list_items("/alarms")
    message, *_ = await owner.list_items("/messages")
    command = await owner.fetch_json("POST", f"/devices/{station.device_id}/commands", {"action": "stop"})
    photo = await upload_file(owner, "/photos", {"id": photo_id}, ("photo.png", create_png()))
    event = await owner.fetch_json(
        "POST", f"/sites/{station.id}/events", {"type": "repair", "note": MARKER, "photoUrls": [photo["url"]]}
    )
    await owner.fetch_json("POST", "/tracks", {"id": track_id, "startAt": now.isoformat()})
    document = await upload_file(
        admin,
        "/documents",
        {"title": MARKER, "category": "manuals", "siteId": station.id},
        ("manual.txt", MARKER.encode()),
    )
    return PrivateRecords(
        {
            "alarm_id": alarm["id"],
            "command_id": command["id"],
            "device_id": station.device_id,
            "document_id": document["id"],
            "event_id": event["id"],
            "message_id": message["id"],
            "photo_id": photo_id,
            "point_id": station.point_id,
            "site_id": station.id,
            "track_id": track_id,
            "user_id": owner.id,
        }
    )
