import json
from datetime import UTC, datetime

import httpx
import pytest

from dev.county.sites import SITES
from dev.simulator.control_api import create_control_app
from dev.simulator.gateway import Gateway
from dev.simulator.hj212_transport import encode_report
from dev.simulator.http_transport import HttpTransport
from weirline.hj212.stream import FrameParser
from weirline.ingestion.reports import Report


def create_gateway(site, handle_request):
    client = httpx.AsyncClient(transport=httpx.MockTransport(handle_request), base_url="http://server")
    return Gateway(site, HttpTransport(client, site))


@pytest.fixture
def sent_reports():
    return []


@pytest.fixture
def control_client(sent_reports):
    def record_report(request):
        sent_reports.append(json.loads(request.content))
        return httpx.Response(200)

    app = create_control_app([create_gateway(site, record_report) for site in SITES])
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://simulator")


async def test_setting_a_scenario_sends_a_report_immediately(control_client, sent_reports):
    await control_client.put("/sites/nanmen/scenario", json={"scenario": "pump_fault"})

    assert [report["deviceStates"]["pump1"] for report in sent_reports] == ["fault"]


async def test_silent_scenario_sends_no_report(control_client, sent_reports):
    response = await control_client.put("/sites/nanmen/scenario", json={"scenario": "silent"})

    assert response.status_code == 204
    assert sent_reports == []


async def test_site_list_shows_the_selected_scenario(control_client):
    await control_client.put("/sites/nanmen/scenario", json={"scenario": "high_level"})

    sites = (await control_client.get("/sites")).json()

    assert [site["scenario"] for site in sites if site["key"] == "nanmen"] == ["high_level"]


async def test_scenario_of_another_site_type_is_rejected(control_client):
    response = await control_client.put("/sites/nanmen/scenario", json={"scenario": "low_oxygen"})

    assert response.status_code == 422


async def test_unreachable_server_is_not_logged(caplog):
    def refuse_connection(request):
        raise httpx.ConnectError("Connection refused")

    await create_gateway(SITES[0], refuse_connection).send_report()

    assert caplog.records == []


def test_hj212_report_is_encoded_as_valid_frames():
    [site] = [site for site in SITES if site.hj212_credentials]
    report = Report(datetime(2027, 1, 10, tzinfo=UTC), {"w01018": 20.5}, {"blower": "fault"})

    frames = FrameParser().parse_chunk(b"".join(encode_report(report, site.hj212_credentials)))

    assert [(frame.command, dict(frame.parameters)) for frame in frames] == [
        ("2011", {"DataTime": "20270110080000", "w01018-Rtd": "20.5", "w01018-Flag": "N"}),
        ("2021", {"DataTime": "20270110080000", "blower-RS": "4"}),
    ]
