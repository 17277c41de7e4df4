"""Authenticates the frames of one TCP read and commits their reports."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.context import AppContext
from weirline.hj212.frames import Frame, RejectedFrame
from weirline.hj212.models import Hj212Binding
from weirline.hj212.reports import AGGREGATE_COMMANDS, REAL_TIME_COMMAND
from weirline.hj212.service import find_binding, is_password_correct
from weirline.ingestion.models import RejectionReason
from weirline.ingestion.reports import Report, Submission
from weirline.ingestion.service import save_rejections


@dataclass(frozen=True, slots=True)
class ReceivedFrame:
    frame: Frame | RejectedFrame
    report: Report | None


async def ingest_frames(
    context: AppContext, mn: str, received_frames: Sequence[ReceivedFrame], received_at: datetime
) -> list[Frame]:
    """Commit the frames of logger `mn`, and return those that passed authentication.

    The binding is read on every call, so a change applies to open connections in every process.
    """
    frames: list[Frame] = []
    reports: list[Report] = []
    rejection_counts: Counter[tuple[UUID, str, RejectionReason]] = Counter()
    async with context.session_factory.begin() as session:
        binding = await find_binding(session, mn)
        if binding is None:
            return []
        for received in received_frames:
            frame = received.frame
            if isinstance(frame, RejectedFrame):
                rejection_counts[binding.site_id, "", frame.reason] += 1
            elif not is_password_correct(context.config.secret_key, binding, frame.header.get("PW", "")):
                rejection_counts[binding.site_id, "", "wrong_password"] += 1
            else:
                frames.append(frame)
                if received.report is not None:
                    reports.append(received.report)
        await record_activity(session, mn, frames, received_at)
        await save_rejections(session, rejection_counts, received_at)
    if not reports:
        return frames
    result = await context.report_writer.submit(Submission(binding.site_id, None, reports, received_at))
    return frames if result.is_authorized else []


async def record_activity(session: AsyncSession, mn: str, frames: list[Frame], received_at: datetime) -> None:
    if not frames:
        return
    commands = {frame.command for frame in frames}
    statement = update(Hj212Binding).filter_by(mn=mn).values(last_frame_at=received_at)
    if REAL_TIME_COMMAND in commands:
        statement = statement.values(last_real_time_at=received_at)
    if commands & AGGREGATE_COMMANDS:
        statement = statement.values(last_aggregate_at=received_at)
    await session.execute(statement.execution_options(synchronize_session=False))
