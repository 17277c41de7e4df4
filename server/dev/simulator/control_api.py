"""The API through which the preview's dev panel selects each site's scenario."""

from fastapi import FastAPI, HTTPException

from dev.county.definitions import Scenario
from dev.http_server import allow_loopback_origins
from dev.simulator.gateway import Gateway
from weirline.schemas import ApiModel


class SimulatedSite(ApiModel):
    key: str
    name: str
    scenario: Scenario
    scenarios: list[Scenario]


class ScenarioUpdate(ApiModel):
    scenario: Scenario


def create_control_app(gateways: list[Gateway]) -> FastAPI:
    app = FastAPI(title="Weirline gateway simulator")
    allow_loopback_origins(app)
    gateway_by_key = {gateway.site.key: gateway for gateway in gateways}

    @app.get("/sites")
    async def list_sites() -> list[SimulatedSite]:
        return [
            SimulatedSite(
                key=gateway.site.key,
                name=gateway.site.name,
                scenario=gateway.scenario,
                scenarios=list(gateway.site.profile.scenarios),
            )
            for gateway in gateways
        ]

    @app.put("/sites/{key}/scenario", status_code=204)
    async def set_scenario(key: str, body: ScenarioUpdate) -> None:
        """Responds after the first report of the new scenario."""
        gateway = gateway_by_key.get(key)
        if gateway is None:
            raise HTTPException(404, f"Unknown site key {key!r}")
        if body.scenario not in gateway.site.profile.scenarios:
            raise HTTPException(422, f"Site {key!r} does not support scenario {body.scenario!r}")
        await gateway.set_scenario(body.scenario)

    return app
