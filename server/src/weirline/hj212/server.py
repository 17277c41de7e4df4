from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI


@asynccontextmanager
async def run_hj212_server(app: FastAPI) -> AsyncIterator[None]:
    yield
