"""Fills an empty development database. Each module seeds one feature; `seed_database` orders them."""

from datetime import timedelta

from sqlalchemy import select

from dev.fakes import AdjustableClock, RecordingMailSender
from dev.seed.audit import seed_audit_entries
from dev.seed.commands import seed_commands
from dev.seed.documents import seed_documents
from dev.seed.history import seed_history
from dev.seed.hj212 import seed_hj212_bindings
from dev.seed.messages import mark_old_messages_read, seed_announcement
from dev.seed.site_events import seed_site_events
from dev.seed.sites import seed_sites
from dev.seed.tracks import seed_tracks
from dev.seed.users import seed_support_contacts, seed_users
from weirline.app import create_app
from weirline.config import Config
from weirline.context import AppContext
from weirline.users.models import User


async def seed_database(config: Config, history_day_count: int = 30) -> None:
    """Seed in one transaction, unless the database has a user."""
    clock = AdjustableClock()
    now = clock.get_time().replace(microsecond=0)
    start_at = now - timedelta(days=history_day_count)
    app = create_app(config, clock, RecordingMailSender(), jobs=[])
    async with app.router.lifespan_context(app):
        context: AppContext = app.state.context
        async with context.session_factory.begin() as session:
            if await session.scalar(select(User.id).limit(1)) is not None:
                return
            print(f"Seeding {history_day_count} days of development data", flush=True)
            users = await seed_users(session)
            await seed_support_contacts(session)
            sites = await seed_sites(session, users, start_at)
            await seed_hj212_bindings(context, session, sites)
            await seed_history(context, clock, session, sites, start_at, now)
            await seed_commands(context, session, users, now)
            await seed_documents(context, session, users, now)
            await seed_site_events(context, session, users, now)
            await seed_tracks(context, session, users, now)
            await seed_announcement(session, now)
            await mark_old_messages_read(session, now)
            await seed_audit_entries(session, users, sites, now)
