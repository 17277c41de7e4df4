from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI


@asynccontextmanager
async def run_command_waiters(app: FastAPI) -> AsyncIterator[None]:
    yield
