"""Prints one line and fails if PostgreSQL cannot be used at DATABASE_URL."""

import asyncio

from dev.databases import create_database_if_missing, get_development_database_url
from weirline.database import DATABASE_ERRORS

if __name__ == "__main__":
    try:
        asyncio.run(create_database_if_missing(get_development_database_url()))
    except (*DATABASE_ERRORS, ValueError) as error:
        raise SystemExit(f"Cannot use PostgreSQL ({error}). Start it, or set DATABASE_URL.") from None
