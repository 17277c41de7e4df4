from datetime import timedelta
from typing import Literal

from fastapi import APIRouter, Request
from sqlalchemy import select

from weirline.dependencies import Now, Session
from weirline.errors import ApiError, ErrorType
from weirline.health.models import JobRun
from weirline.schemas import ApiModel

router = APIRouter(tags=["health"])

JOB_DELAY_TOLERANCE_S = 60

JOBS_OVERDUE = ErrorType(
    503,
    "jobs_overdue",
    en="Background jobs are overdue: {job_names}.",
    zh="后台任务未按时运行：{job_names}。",
)


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(request: Request, session: Session, now: Now) -> HealthResponse:
    finished_at_by_name = {run.name: run.finished_at for run in await session.scalars(select(JobRun))}
    overdue_names = [
        job.name
        for job in request.app.state.jobs
        if job.name not in finished_at_by_name
        or now - finished_at_by_name[job.name] > timedelta(seconds=job.interval_s + JOB_DELAY_TOLERANCE_S)
    ]
    if overdue_names:
        raise ApiError(JOBS_OVERDUE, job_names=", ".join(overdue_names))
    return HealthResponse(status="ok")
