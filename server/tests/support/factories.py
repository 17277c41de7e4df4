from dataclasses import dataclass
from uuid import uuid4

import httpx

from weirline.auth.sessions import create_token
from weirline.users.schemas import UserCreate
from weirline.users.service import create_user


class ApiClient(httpx.AsyncClient):
    """An HTTP client for one caller. `id` is the user's ID, if the caller is a user."""

    id = None
    email = None
    token = None

    async def fetch_json(self, method, url, body=None, **params):
        """Return the JSON of a request that must succeed."""
        response = await self.request(method, url, json=body, params=params or None)
        assert response.is_success, response.text
        return response.json() if response.content else None

    async def get_json(self, url, **params):
        return await self.fetch_json("GET", url, **params)

    async def list_items(self, url, **params):
        return (await self.get_json(url, **params))["items"]


@dataclass
class Station:
    id: str
    point_id: str
    device_id: str
    gateway: ApiClient

    async def send_reports(self, body):
        return await self.gateway.fetch_json("POST", "/gateway/reports", body)

    async def send_levels(self, *values):
        for value in values:
            await self.send_reports({"readings": {"level": value}})


class Factory:
    def __init__(self, transport, context, base_url="http://weirline.test"):
        self._transport = transport
        self._context = context
        self._base_url = base_url

    def create_client(self, token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        client = ApiClient(transport=self._transport, base_url=self._base_url, headers=headers, timeout=60)
        client.token = token
        return client

    async def create_user(self, **fields):
        """Return a signed-in client for a new user."""
        defaults = {
            "name": "User",
            "role": "operator",
            "email": f"{uuid4().hex}@example.com",
            "language": "en",
        }
        async with self._context.session_factory.begin() as session:
            user = await create_user(session, UserCreate(**defaults | fields))
            token = await create_token(
                session, self._context.config.secret_key, user, self._context.clock.get_time()
            )
        client = self.create_client(token)
        client.id = str(user.id)
        client.email = user.email
        return client

    async def create_station(self, admin, name="Riverside", operators=()):
        site = await admin.fetch_json(
            "POST",
            "/sites",
            {"name": name, "type": "pump_room", "lat": 30.6, "lng": 119.7, "addressText": "18 East Road"},
        )
        site_url = f"/sites/{site['id']}"
        device = await admin.fetch_json(
            "POST",
            f"{site_url}/devices",
            {
                "code": "pump1",
                "name": "Pump 1",
                "kind": "pump",
                "controllable": True,
                "minSet": 0,
                "maxSet": 50,
            },
        )
        point = await admin.fetch_json(
            "POST", f"{site_url}/points", {"code": "level", "name": "Level", "unit": "m", "low": 1, "high": 5}
        )
        await admin.fetch_json(
            "PUT", f"{site_url}/operators", {"operatorIds": [user.id for user in operators]}
        )
        key = (await admin.fetch_json("POST", f"{site_url}/gateway-key"))["key"]
        return Station(site["id"], point["id"], device["id"], self.create_client(key))
