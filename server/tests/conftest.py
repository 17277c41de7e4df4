import httpx
import pytest
from hypothesis import settings

from dev.config import create_development_config
from dev.databases import create_temporary_database, delete_all_records
from dev.fakes import AdjustableClock, RecordingMailSender
from tests.support.factories import Factory
from weirline.app import create_app

settings.register_profile("deterministic", derandomize=True, database=None, deadline=None)
settings.load_profile("deterministic")


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def app(database_url, tmp_path_factory):
    """The running app without scheduled jobs: a test calls `run_job` itself."""
    config = create_development_config(database_url, tmp_path_factory.mktemp("uploads"))
    app = create_app(config, AdjustableClock(), RecordingMailSender(), jobs=[])
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def context(app):
    """The app's resources, with an empty database, the real time and no mail."""
    context = app.state.context
    async with context.session_factory.begin() as session:
        await delete_all_records(session)
    context.clock.reset_time()
    context.mail_sender.mails.clear()
    return context


@pytest.fixture
def clock(context):
    return context.clock


@pytest.fixture
def mails(context):
    return context.mail_sender.mails


@pytest.fixture
def factory(app, context):
    return Factory(httpx.ASGITransport(app), context)


@pytest.fixture
def anonymous(factory):
    return factory.create_client()


@pytest.fixture
async def admin(factory):
    return await factory.create_user(name="Admin", role="admin")


@pytest.fixture
async def operator(factory):
    return await factory.create_user(name="Operator", role="operator")


@pytest.fixture
async def station(factory, admin, operator):
    """A pump room assigned to `operator`, with point "level" (low 1, high 5) and device "pump1"."""
    return await factory.create_station(admin, operators=[operator])
