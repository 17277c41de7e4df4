import asyncio
from contextlib import asynccontextmanager

from weirline.hj212.frames import encode_frame
from weirline.hj212.server import listen_for_loggers
from weirline.hj212.stream import FrameParser

HOST = "127.0.0.1"
MN = "TEST0000000001"
PASSWORD = "246810"
READ_TIMEOUT_S = 20


def build_frame(parameter_text="", **header):
    """Return a real-time frame. A header field that is None is omitted."""
    fields = {"QN": "20270110080000123", "ST": "32", "CN": "2011", "PW": PASSWORD, "MN": MN, "Flag": "5"}
    return encode_frame({name: value for name, value in (fields | header).items() if value}, parameter_text)


def parse_stream(stream):
    return FrameParser().parse_chunk(stream)


class LoggerClient:
    def __init__(self, reader, writer):
        self._reader = reader
        self._writer = writer

    def write_bytes(self, content):
        self._writer.write(content)

    async def read_line(self):
        async with asyncio.timeout(READ_TIMEOUT_S):
            return await self._reader.readline()

    async def exchange_frame(self, parameter_text="", **header):
        """Send a frame and return the reply."""
        self.write_bytes(build_frame(parameter_text, **header))
        [reply] = parse_stream(await self.read_line())
        return reply

    async def read_until_closed(self):
        """End the stream, and return the replies once the server has handled everything."""
        self._writer.write_eof()
        async with asyncio.timeout(READ_TIMEOUT_S):
            return parse_stream(await self._reader.read())


@asynccontextmanager
async def start_listener(context, port=0):
    """Yield the port of a loopback listener."""
    async with listen_for_loggers(context, HOST, port) as server:
        yield server.sockets[0].getsockname()[1]


@asynccontextmanager
async def connect_logger(port):
    reader, writer = await asyncio.open_connection(HOST, port)
    try:
        yield LoggerClient(reader, writer)
    finally:
        writer.close()


async def bind_logger(admin, station, mn=MN, password=PASSWORD):
    return await admin.put(f"/sites/{station.id}/hj212", json={"mn": mn, "password": password})
