import asyncio
import copy
import os
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import Annotated, NoReturn, TypeVar

import typer
import uvicorn
from pydantic import ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.auth import sign_in
from weirline.auth.identifiers import normalize_identifier
from weirline.clock import SystemClock
from weirline.config import Config, DatabaseConfig, SigningConfig, SmtpConfig
from weirline.database import DATABASE_ERRORS, create_engine, create_session_factory
from weirline.error_handlers import describe_validation_error
from weirline.errors import ApiError, InvalidValueError
from weirline.localization import Language
from weirline.migration import is_database_current, upgrade_database
from weirline.users.schemas import UserCreate
from weirline.users.service import create_user

ConfigT = TypeVar("ConfigT", bound=BaseSettings)

SHUTDOWN_TIMEOUT_S = 20
MAX_WEBSOCKET_FRAME_BYTES = 16_384

cli = typer.Typer(
    help="Weirline server.", no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False
)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"weirline: {message}", err=True)
    raise typer.Exit(1)


def load_config(config_class: type[ConfigT]) -> ConfigT:
    try:
        return config_class()
    except ValidationError as error:
        problems = [
            str(entry["loc"][0]).upper()
            + (" is not set" if entry["type"] == "missing" else f" is invalid ({entry['msg']})")
            for entry in error.errors()
        ]
        exit_with_error("; ".join(problems))


@contextmanager
def report_errors() -> Iterator[None]:
    """Turn an expected failure into one line on stderr and exit status 1."""
    try:
        yield
    except ApiError as error:
        exit_with_error(error.render_message("en"))
    except InvalidValueError as error:
        exit_with_error(str(error))
    except ValidationError as error:
        entry = error.errors()[0]
        exit_with_error(f"{entry['loc'][0]}: {describe_validation_error(entry, 'en')}")
    except DATABASE_ERRORS as error:
        exit_with_error(f"cannot use the database at DATABASE_URL: {getattr(error, 'orig', error)!r}")


def require_current_database(database_url: str) -> None:
    if not asyncio.run(is_database_current(database_url)):
        exit_with_error("the database is not at this version's revision; run `weirline migrate`")


@asynccontextmanager
async def open_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    engine = create_engine(database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            yield session
    finally:
        await engine.dispose()


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database to the newest revision."""
    with report_errors():
        asyncio.run(upgrade_database(load_config(DatabaseConfig).database_url))
    typer.echo("The database is up to date.")


@cli.command("create-admin")
def create_admin(
    name: Annotated[str, typer.Option()],
    email: Annotated[str, typer.Option()],
    language: Annotated[Language, typer.Option(help="Language of the admin's e-mails.")] = "zh",
) -> None:
    """Create an admin who signs in with EMAIL."""
    database_url = load_config(DatabaseConfig).database_url

    async def insert_admin() -> None:
        async with open_transaction(database_url) as session:
            await create_user(session, UserCreate(name=name, email=email, role="admin", language=language))

    with report_errors():
        require_current_database(database_url)
        asyncio.run(insert_admin())
    typer.echo(f"Created admin {name}.")


@cli.command("create-sign-in-code")
def create_sign_in_code(identifier: str) -> None:
    """Print a one-time code for the e-mail or phone IDENTIFIER, and reset its attempt limits."""
    config = load_config(SigningConfig)

    async def issue_code() -> str:
        async with open_transaction(config.database_url) as session:
            return await sign_in.issue_recovery_code(
                session, config.secret_key, normalize_identifier(identifier), SystemClock().get_time()
            )

    with report_errors():
        require_current_database(config.database_url)
        typer.echo(asyncio.run(issue_code()))


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Run the API, the WebSocket and the jobs."""
    os.environ["WEIRLINE_HOST"] = host
    config = load_config(Config)
    load_config(SmtpConfig)
    with report_errors():
        require_current_database(config.database_url)
    log_config = copy.deepcopy(uvicorn.config.LOGGING_CONFIG)
    log_config["root"] = {"handlers": ["default"], "level": "WARNING"}
    uvicorn.run(
        "weirline.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        ws_max_size=MAX_WEBSOCKET_FRAME_BYTES,
        access_log=False,
        log_config=log_config,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S,
    )
