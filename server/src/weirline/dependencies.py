"""FastAPI dependencies that every feature uses."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Response
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from weirline.context import AppContext


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_transaction(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.session_factory.begin() as session:
        yield session


# With scope="function" the commit precedes the response, so a failed commit fails the request.
Session = Annotated[AsyncSession, Depends(open_transaction, scope="function")]


async def get_request_time(context: Context, response: Response) -> datetime:
    """Return the current time, and send it as Server-Time so that the app can correct its clock."""
    now = context.clock.get_time()
    response.headers["Server-Time"] = now.isoformat(timespec="milliseconds")
    return now


Now = Annotated[datetime, Depends(get_request_time)]
