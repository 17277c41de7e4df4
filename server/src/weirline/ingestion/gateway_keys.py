import hashlib
import secrets
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.errors import ApiError, ErrorType
from weirline.sites.models import Site

INVALID_GATEWAY_KEY = ErrorType(
    401,
    "invalid_gateway_key",
    en="The gateway key is missing, wrong or revoked.",
    zh="网关密钥缺失、错误或已失效。",
)


def generate_gateway_key() -> str:
    return f"wlk_{secrets.token_hex(24)}"


def hash_gateway_key(key: str) -> bytes:
    """A key has 192 random bits, so a fast unsalted hash is sufficient."""
    return hashlib.sha256(key.encode()).digest()


async def get_gateway_site_id(session: AsyncSession, key_hash: bytes) -> UUID:
    site_id = await session.scalar(select(Site.id).filter_by(gateway_key_hash=key_hash))
    if site_id is None:
        raise ApiError(INVALID_GATEWAY_KEY)
    return site_id
