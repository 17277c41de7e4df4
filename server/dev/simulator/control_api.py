"""The API through which the preview's dev panel selects how each site behaves."""

from fastapi import FastAPI, HTTPException

from dev.county.definitions import Scenario
from dev.http_server import allow_loopback_origins
from dev.simulator.gateway import CommandMode, Gateway
from weirline.schemas import ApiModel


class SimulatedSite(ApiModel):
    key: str
    name: str
    scenario: Scenario
    scenarios: list[Scenario]
    # None for an HJ 212 site, whose protocol has no commands.
    command_mode: CommandMode | None


class ScenarioUpdate(ApiModel):
    scenario: Scenario


class CommandModeUpdate(ApiModel):
    command_mode: CommandMode


def create_control_app(gateways: list[Gateway]) -> FastAPI:
    app = FastAPI(title="Weirline gateway simulator")
    allow_loopback_origins(app)
    gateway_by_key = {gateway.site.key: gateway for gateway in gateways}

    def get_gateway(key: str) -> Gateway:
        if key not in gateway_by_key:
            raise HTTPException(404, f"Unknown site key {key!r}")
        return gateway_by_key[key]

    @app.get("/sites")
    async def list_sites() -> list[SimulatedSite]:
        return [
            SimulatedSite(
                key=gateway.site.key,
                name=gateway.site.name,
                scenario=gateway.scenario,
                scenarios=list(gateway.site.profile.scenarios),
                command_mode=None if gateway.site.hj212_credentials else gateway.command_mode,
            )
            for gateway in gateways
        ]

    @app.put("/sites/{key}/scenario", status_code=204)
    async def set_scenario(key: str, body: ScenarioUpdate) -> None:
        """Responds after the first report of the new scenario."""
        gateway = get_gateway(key)
        if body.scenario not in gateway.site.profile.scenarios:
            raise HTTPException(422, f"Site {key!r} does not support scenario {body.scenario!r}")
        await gateway.set_scenario(body.scenario)

    @app.put("/sites/{key}/command-mode", status_code=204)
    async def set_command_mode(key: str, body: CommandModeUpdate) -> None:
        get_gateway(key).command_mode = body.command_mode

    return app
