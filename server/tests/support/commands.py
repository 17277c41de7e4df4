from dataclasses import dataclass

from tests.support.factories import ApiClient, Station


@dataclass
class Pump:
    """The commands of a station's pump, from its operator's side and its gateway's."""

    station: Station
    operator: ApiClient

    @property
    def url(self):
        return f"/devices/{self.station.device_id}"

    async def post_command(self, action="start", **fields):
        return await self.operator.post(f"{self.url}/commands", json={"action": action, **fields})

    async def send_command(self, action="start", **fields):
        return await self.operator.fetch_json("POST", f"{self.url}/commands", {"action": action, **fields})

    async def get_command(self, command):
        return await self.operator.get_json(f"/commands/{command['id']}")

    async def poll_commands(self, timeout_s=0):
        return await self.station.gateway.list_items("/gateway/commands", timeoutS=timeout_s)

    async def deliver_command(self, action="start"):
        command = await self.send_command(action)
        await self.poll_commands()
        return command

    async def post_result(self, command, status="done", **fields):
        url = f"/gateway/commands/{command['id']}/result"
        return await self.station.gateway.post(url, json={"status": status, **fields})

    async def lock_out(self):
        return await self.operator.fetch_json("PUT", f"{self.url}/lockout", {"reason": "Replacing the seal"})
