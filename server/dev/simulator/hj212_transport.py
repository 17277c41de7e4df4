import asyncio
from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from weirline.devices.models import DeviceState
from weirline.hj212.frames import encode_frame
from weirline.hj212.schemas import Hj212Credentials
from weirline.ingestion.reports import Report

# DataTime has no zone. This is the default of Settings.timeZone.
LOGGER_TIME_ZONE = ZoneInfo("Asia/Shanghai")
ACKNOWLEDGMENT_TIMEOUT_S = 5
STATE_CODES: dict[DeviceState, int] = {"stopped": 0, "running": 1, "unknown": 2, "fault": 4}


def encode_report(report: Report, credentials: Hj212Credentials) -> list[bytes]:
    """Return a frame of real-time values (CN 2011) and one of equipment states (CN 2021)."""
    at = (report.at or datetime.now(UTC)).astimezone(LOGGER_TIME_ZONE)
    data_time = f"{at:%Y%m%d%H%M%S}"
    items_by_command = {
        "2011": [f"{code}-Rtd={value},{code}-Flag=N" for code, value in report.readings.items()],
        "2021": [f"{code}-RS={STATE_CODES[state]}" for code, state in report.device_states.items()],
    }
    return [
        encode_frame(
            {
                "QN": f"{data_time}{index:03}",
                "ST": "32",
                "CN": command,
                "PW": credentials.password,
                "MN": credentials.mn,
                # The 2017 edition, with an acknowledgment requested.
                "Flag": "5",
            },
            ";".join([f"DataTime={data_time}", *items]),
        )
        for index, (command, items) in enumerate(items_by_command.items())
    ]


class Hj212Transport:
    """Keeps one TCP connection open, as a data logger does, and reconnects after a failure."""

    def __init__(self, host: str, port: int, credentials: Hj212Credentials) -> None:
        self._host = host
        self._port = port
        self._credentials = credentials
        self._streams: tuple[asyncio.StreamReader, asyncio.StreamWriter] | None = None

    async def send_report(self, report: Report) -> None:
        try:
            async with asyncio.timeout(ACKNOWLEDGMENT_TIMEOUT_S):
                self._streams = self._streams or await asyncio.open_connection(self._host, self._port)
                reader, writer = self._streams
                for frame in encode_report(report, self._credentials):
                    writer.write(frame)
                    await reader.readuntil(b"\r\n")
        except (OSError, asyncio.IncompleteReadError):
            # The server is starting or stopped; the next report is the retry.
            if self._streams:
                self._streams[1].close()
            self._streams = None
