from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Query
from fastapi.responses import FileResponse

from weirline.auth.dependencies import Admin, CurrentUser
from weirline.dependencies import Context, Now, Session
from weirline.documents import service
from weirline.documents.content import DocumentContent, prepare_content
from weirline.documents.schemas import DocumentFields, DocumentResponse, DocumentUpdate, DocumentUpload
from weirline.downloads import build_file_response
from weirline.pagination import Page, PageQuery
from weirline.schemas import Name
from weirline.uploads import AdminUploadRoute

router = APIRouter(prefix="/documents", tags=["documents"], route_class=AdminUploadRoute)


@router.get("")
async def list_documents(
    session: Session,
    user: CurrentUser,
    page: PageQuery,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
    category: Name | None = None,
) -> Page[DocumentResponse]:
    """Newest first."""
    return await service.list_documents(session, user, page, site_id, category)


async def prepare_upload(
    body: Annotated[DocumentUpload, Form(media_type="multipart/form-data")],
) -> tuple[DocumentFields, DocumentContent]:
    return body, await prepare_content(body.file.file)


@router.post("", status_code=201)
async def create_document(
    upload: Annotated[tuple[DocumentFields, DocumentContent], Depends(prepare_upload)],
    session: Session,
    context: Context,
    admin: Admin,
    now: Now,
) -> DocumentResponse:
    """Text is stored as UTF-8, and images without their metadata."""
    fields, content = upload
    document = await service.create_document(
        session, context.config.upload_directory, admin, fields, content, now
    )
    return await service.build_document_response(session, document)


@router.get("/{document_id}")
async def get_document(session: Session, user: CurrentUser, document_id: UUID) -> DocumentResponse:
    return await service.build_document_response(
        session, await service.get_document(session, user, document_id)
    )


@router.get("/{document_id}/file", response_class=FileResponse)
async def download_document(
    session: Session, context: Context, user: CurrentUser, document_id: UUID
) -> FileResponse:
    document = await service.get_document(session, user, document_id)
    file_name = (await service.build_document_response(session, document)).file_name
    return await build_file_response(
        context.config.upload_directory, document.file_path, document.mime, file_name
    )


@router.patch("/{document_id}")
async def update_document(
    session: Session, admin: Admin, document_id: UUID, body: DocumentUpdate
) -> DocumentResponse:
    document = await service.update_document(session, admin, document_id, body)
    return await service.build_document_response(session, document)


@router.delete("/{document_id}", status_code=204)
async def delete_document(session: Session, context: Context, admin: Admin, document_id: UUID) -> None:
    await service.delete_document(session, context.config.upload_directory, admin, document_id)
