"""The development entry point: the production app with a fake mail sender and an adjustable clock."""

import asyncio
from contextlib import AsyncExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import typer
from fastapi import FastAPI

from dev.config import create_development_config
from dev.databases import create_database_if_missing, create_temporary_database, get_development_database_url
from dev.fakes import AdjustableClock, RecordingMailSender
from dev.http_server import allow_loopback_origins, serve_until_stopped
from dev.router import create_dev_router
from dev.seed import seed_database
from weirline.app import create_app
from weirline.config import Config
from weirline.migration import upgrade_database

UPLOAD_DIRECTORY = Path(__file__).parent.parent / ".uploads"


def create_development_app(config: Config) -> FastAPI:
    clock = AdjustableClock()
    mail_sender = RecordingMailSender()
    app = create_app(config, clock, mail_sender)
    app.include_router(create_dev_router(clock, mail_sender))
    allow_loopback_origins(app)
    return app


async def run_server(port: int, hj212_port: int | None, is_temporary: bool, is_seeded: bool) -> None:
    async with AsyncExitStack() as stack:
        if is_temporary:
            database_url = await stack.enter_async_context(create_temporary_database())
            upload_directory = Path(stack.enter_context(TemporaryDirectory()))
        else:
            database_url = get_development_database_url()
            upload_directory = UPLOAD_DIRECTORY
            await create_database_if_missing(database_url)
            await upgrade_database(database_url)
        if is_seeded:
            await seed_database(create_development_config(database_url, upload_directory))
        config = create_development_config(database_url, upload_directory, hj212_port)
        await serve_until_stopped(create_development_app(config), port)


def serve_api(
    port: int = 8000, hj212_port: int | None = None, temporary: bool = False, seed: bool = False
) -> None:
    """Serve on loopback.

    With --temporary, use a new database that is dropped on exit. With --seed, first fill a database
    that has no users with the sample county.
    """
    asyncio.run(run_server(port, hj212_port, temporary, seed))


if __name__ == "__main__":
    typer.run(serve_api)
