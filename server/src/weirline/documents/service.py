from datetime import datetime
from io import SEEK_END
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.documents.content import DocumentContent
from weirline.documents.models import Document
from weirline.documents.schemas import DocumentFields, DocumentResponse, DocumentUpdate
from weirline.errors import ApiError, ErrorType
from weirline.file_storage import delete_file_after_commit, store_file
from weirline.pagination import Page, PageRequest, fetch_page
from weirline.schemas import apply_patch
from weirline.sites.access import get_site, select_visible_site_ids
from weirline.sites.models import Site
from weirline.users.models import User

DOCUMENT_NOT_FOUND = ErrorType(
    404,
    "document_not_found",
    en="This document was deleted, or its site is not assigned to you.",
    zh="该资料已删除，或其站点未分配给您。",
)


def build_visibility_condition(user: User) -> ColumnElement[bool]:
    """Admins also see the documents of deleted sites, so that they can move or delete them."""
    site_ids = select_visible_site_ids(user, include_archived=user.role == "admin")
    return or_(Document.site_id.is_(None), Document.site_id.in_(site_ids))


def select_document_responses() -> Select[*tuple[Any, ...]]:
    return (
        select(*Document.__table__.columns, Site.name.label("site_name"), User.name.label("uploaded_by_name"))
        .join(User, User.id == Document.uploaded_by)
        .outerjoin(Site, Site.id == Document.site_id)
    )


async def list_documents(
    session: AsyncSession, user: User, page: PageRequest, site_id: UUID | None, category: str | None
) -> Page[DocumentResponse]:
    statement = select_document_responses().where(build_visibility_condition(user))
    if site_id:
        site = await get_site(session, user, site_id)
        statement = statement.where(Document.site_id == site.id)
    if category:
        statement = statement.where(Document.category == category)
    sort_key = [Document.created_at, Document.id]
    rows, next_cursor = await fetch_page(session, statement, page, sort_key, descending=True)
    return Page(items=[DocumentResponse.model_validate(row) for row in rows], next_cursor=next_cursor)


async def get_document(
    session: AsyncSession, user: User, document_id: UUID, *, lock: bool = False
) -> Document:
    statement = select(Document).filter_by(id=document_id).where(build_visibility_condition(user))
    document = await session.scalar(statement.with_for_update() if lock else statement)
    if document is None:
        raise ApiError(DOCUMENT_NOT_FOUND)
    return document


async def build_document_response(session: AsyncSession, document: Document) -> DocumentResponse:
    await session.flush()
    row = (await session.execute(select_document_responses().where(Document.id == document.id))).first()
    if row is None:
        raise ApiError(DOCUMENT_NOT_FOUND)
    return DocumentResponse.model_validate(row)


async def create_document(
    session: AsyncSession,
    upload_directory: Path,
    admin: User,
    fields: DocumentFields,
    content: DocumentContent,
    now: datetime,
) -> Document:
    if fields.site_id:
        await get_site(session, admin, fields.site_id)
    document = Document(
        title=fields.title,
        category=fields.category,
        site_id=fields.site_id,
        mime=content.mime,
        size_bytes=content.file.seek(0, SEEK_END),
        file_path=await store_file(session, upload_directory, "documents", content.file),
        uploaded_by=admin.id,
        created_at=now,
    )
    session.add(document)
    return document


async def update_document(
    session: AsyncSession, admin: User, document_id: UUID, patch: DocumentUpdate
) -> Document:
    document = await get_document(session, admin, document_id, lock=True)
    if patch.site_id and patch.site_id != document.site_id:
        await get_site(session, admin, patch.site_id)
    apply_patch(document, patch, DocumentFields)
    return document


async def delete_document(
    session: AsyncSession, upload_directory: Path, admin: User, document_id: UUID
) -> None:
    document = await get_document(session, admin, document_id, lock=True)
    await session.delete(document)
    delete_file_after_commit(session, upload_directory, document.file_path)
