from uuid import UUID

from fastapi import APIRouter

from weirline.auth.dependencies import CurrentUser, ReaderLanguage
from weirline.dependencies import Session
from weirline.messages import service
from weirline.messages.schemas import MessagePage
from weirline.pagination import PageQuery

router = APIRouter(prefix="/messages", tags=["messages"])


@router.get("")
async def list_messages(
    session: Session, user: CurrentUser, language: ReaderLanguage, page: PageQuery
) -> MessagePage:
    return await service.list_messages(session, user, language, page)


@router.post("/read-all", status_code=204)
async def mark_all_messages_read(session: Session, user: CurrentUser) -> None:
    await service.mark_all_messages_read(session, user)


@router.post("/{message_id}/read", status_code=204)
async def mark_message_read(session: Session, user: CurrentUser, message_id: UUID) -> None:
    await service.mark_message_read(session, user, message_id)
