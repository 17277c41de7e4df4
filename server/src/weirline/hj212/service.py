"""Binds loggers to sites."""

import hmac
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.database import translate_constraint_errors
from weirline.errors import ErrorType
from weirline.hj212.models import Hj212Binding
from weirline.hj212.schemas import Hj212Credentials
from weirline.sites.models import Site

MN_IN_USE = ErrorType(
    409,
    "mn_in_use",
    "mn",
    en="This MN is bound to another site. Unbind it there first.",
    zh="该 MN 已绑定其他站点，请先在该站点解除绑定。",
)


def hash_password(secret_key: SecretStr, site_id: UUID, password: str) -> bytes:
    """Logger passwords are usually 6 digits, so only a keyed hash resists an offline search."""
    return hmac.digest(
        secret_key.get_secret_value().encode(), f"hj212:{site_id}:{password}".encode(), "sha256"
    )


def is_password_correct(secret_key: SecretStr, binding: Hj212Binding, password: str) -> bool:
    return hmac.compare_digest(binding.password_hash, hash_password(secret_key, binding.site_id, password))


async def bind_logger(
    session: AsyncSession, secret_key: SecretStr, site_id: UUID, credentials: Hj212Credentials
) -> Hj212Binding:
    """Create or replace the site's binding. The MN of an archived site can be reused."""
    archived_site_ids = select(Site.id).where(Site.archived_at.is_not(None))
    await session.execute(
        delete(Hj212Binding).where(
            Hj212Binding.mn == credentials.mn, Hj212Binding.site_id.in_(archived_site_ids)
        )
    )
    binding = await session.get(Hj212Binding, site_id, with_for_update=True) or Hj212Binding(site_id=site_id)
    if binding.mn != credentials.mn:
        binding.last_frame_at = binding.last_real_time_at = binding.last_aggregate_at = None
    binding.mn = credentials.mn
    binding.password_hash = hash_password(secret_key, site_id, credentials.password)
    session.add(binding)
    with translate_constraint_errors({"uq_hj212_bindings_mn": MN_IN_USE}):
        await session.flush()
    return binding


async def unbind_logger(session: AsyncSession, site_id: UUID) -> None:
    if binding := await session.get(Hj212Binding, site_id):
        await session.delete(binding)


async def find_binding(session: AsyncSession, mn: str) -> Hj212Binding | None:
    return await session.scalar(
        select(Hj212Binding).join(Site).where(Hj212Binding.mn == mn, Site.archived_at.is_(None))
    )
