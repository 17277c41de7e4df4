"""Serves one logger's TCP connection."""

import asyncio
import logging
from collections import defaultdict

from weirline.context import AppContext
from weirline.database import DATABASE_ERRORS
from weirline.errors import ApiError
from weirline.hj212.frames import Frame
from weirline.hj212.ingestion import ReceivedFrame, ingest_frames
from weirline.hj212.replies import build_reply
from weirline.hj212.reports import ReportBuilder
from weirline.hj212.stream import FrameParser

logger = logging.getLogger(__name__)

READ_SIZE = 16_384
# The time allowed for the first authenticated frame, and between later ones. Some loggers send hourly.
AUTHENTICATION_TIMEOUT_S = 600
IDLE_TIMEOUT_S = 3_900
MAX_COMMIT_ATTEMPT_COUNT = 12
COMMIT_RETRY_DELAY_S = 5


async def serve_connection(
    context: AppContext, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
) -> None:
    """Return at the end of the stream. Raise TimeoutError when the connection is idle."""
    parser = FrameParser()
    report_builder = ReportBuilder()
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_S) as timeout:
        while chunk := await reader.read(READ_SIZE):
            frames_by_mn: defaultdict[str, list[ReceivedFrame]] = defaultdict(list)
            for frame in parser.parse_chunk(chunk):
                if frame.mn is not None:
                    report = report_builder.build_report(frame) if isinstance(frame, Frame) else None
                    frames_by_mn[frame.mn].append(ReceivedFrame(frame, report))
            for mn, received_frames in frames_by_mn.items():
                if committed_frames := await commit_with_retry(context, mn, received_frames):
                    timeout.reschedule(asyncio.get_running_loop().time() + IDLE_TIMEOUT_S)
                    await send_replies(writer, committed_frames)


async def commit_with_retry(
    context: AppContext, mn: str, received_frames: list[ReceivedFrame]
) -> list[Frame]:
    """Most loggers request no acknowledgment and never resend, so the server retries for them."""
    received_at = context.clock.get_time()
    for _ in range(MAX_COMMIT_ATTEMPT_COUNT):
        try:
            return await ingest_frames(context, mn, received_frames, received_at)
        except (ApiError, *DATABASE_ERRORS):
            await asyncio.sleep(COMMIT_RETRY_DELAY_S)
    logger.warning(
        "Discarded %d HJ 212 frames of MN %s after %d failed commits",
        len(received_frames),
        mn,
        MAX_COMMIT_ATTEMPT_COUNT,
    )
    return []


async def send_replies(writer: asyncio.StreamWriter, frames: list[Frame]) -> None:
    replies = b"".join(map(build_reply, frames))
    if replies and not writer.is_closing():
        writer.write(replies)
        await writer.drain()
