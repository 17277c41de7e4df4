from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

from tests.support.factories import ApiClient


@dataclass
class TrackClient:
    """Calls one track's routes as its owner. Times are offsets from `start_at`."""

    owner: ApiClient
    id: str
    start_at: datetime

    @property
    def url(self):
        return f"/tracks/{self.id}"

    def build_point(self, offset_s, lat=30.6, lng=119.7, accuracy_m=8):
        at = self.start_at + timedelta(seconds=offset_s)
        return {"lat": lat, "lng": lng, "accuracyM": accuracy_m, "at": at.isoformat()}

    async def add_points(self, *points):
        return await self.owner.fetch_json("POST", f"{self.url}/points", {"points": points})

    async def finish_after(self, duration):
        end_at = self.start_at + duration
        return await self.owner.fetch_json("POST", f"{self.url}/finish", {"endAt": end_at.isoformat()})

    async def get_json(self):
        return await self.owner.get_json(self.url)


async def start_track(owner, start_at, track_id=None):
    body = {"id": track_id or str(uuid4()), "startAt": start_at.isoformat()}
    return TrackClient(owner, (await owner.fetch_json("POST", "/tracks", body))["id"], start_at)
