from collections.abc import AsyncIterator, Sequence
from contextlib import AsyncExitStack, asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from weirline.body_limit import BodyLimitMiddleware
from weirline.clock import Clock
from weirline.config import Config
from weirline.context import AppContext
from weirline.database import create_engine, create_session_factory
from weirline.error_handlers import ErrorResponse, add_error_handlers
from weirline.features import BACKGROUND_SERVICES, JOBS, ROUTERS
from weirline.ingestion.writer import ReportWriter
from weirline.mail import MailSender
from weirline.realtime.listener import ChangeListener
from weirline.scheduler import Job, run_scheduler


def create_app(config: Config, clock: Clock, mail_sender: MailSender, jobs: Sequence[Job] = JOBS) -> FastAPI:
    engine = create_engine(config.database_url)
    context = AppContext(
        config=config,
        clock=clock,
        mail_sender=mail_sender,
        session_factory=create_session_factory(engine),
        report_writer=ReportWriter(config.database_url, clock),
        change_listener=ChangeListener(config.database_url),
    )

    @asynccontextmanager
    async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
        async with AsyncExitStack() as stack:
            stack.push_async_callback(engine.dispose)
            await stack.enter_async_context(context.change_listener.run())
            await stack.enter_async_context(context.report_writer.run())
            for run_service in BACKGROUND_SERVICES:
                await stack.enter_async_context(run_service(app))
            await stack.enter_async_context(run_scheduler(context, jobs))
            yield

    app = FastAPI(
        title="Weirline",
        version=version("weirline"),
        lifespan=run_background_services,
        # The interactive documentation loads scripts from a CDN.
        docs=None,
        # No exporter is configured, and checking for one costs time on every request.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Refusal or failure"}},
    )
    app.state.context = context
    app.state.jobs = jobs
    app.add_middleware(BodyLimitMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
