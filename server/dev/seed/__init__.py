"""Fills an empty development database. Each module seeds one feature; `seed_database` orders them."""

from sqlalchemy import select

from dev.fakes import AdjustableClock, RecordingMailSender
from dev.seed.history import HISTORY_DURATION, seed_history
from dev.seed.messages import mark_old_messages_read
from dev.seed.sites import seed_sites
from dev.seed.users import seed_support_contacts, seed_users
from weirline.app import create_app
from weirline.config import Config
from weirline.context import AppContext
from weirline.users.models import User


async def seed_database(config: Config) -> None:
    """Seed in one transaction, unless the database has a user."""
    clock = AdjustableClock()
    now = clock.get_time().replace(microsecond=0)
    app = create_app(config, clock, RecordingMailSender(), jobs=[])
    async with app.router.lifespan_context(app):
        context: AppContext = app.state.context
        async with context.session_factory.begin() as session:
            if await session.scalar(select(User.id).limit(1)) is not None:
                return
            print(f"Seeding {HISTORY_DURATION.days} days of development data", flush=True)
            users = await seed_users(session)
            await seed_support_contacts(session)
            sites = await seed_sites(session, users, now - HISTORY_DURATION)
            await seed_history(context, clock, session, sites, now)
            await mark_old_messages_read(session, now)
