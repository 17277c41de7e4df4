from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, computed_field

from weirline.documents.content import EXTENSION_BY_MIME
from weirline.documents.models import DocumentMime
from weirline.downloads import create_safe_file_name
from weirline.schemas import ApiModel, BlankAsNone, Name


class DocumentFields(ApiModel):
    title: Name
    category: Name = Field(description="The app translates manuals, process_drawings and regulations.")
    # A form sends an unset field as an empty string.
    site_id: Annotated[UUID | None, BlankAsNone] = None


class DocumentUpload(DocumentFields):
    file: UploadFile


class DocumentUpdate(ApiModel):
    title: Name | None = None
    category: Name | None = None
    site_id: UUID | None = None


class DocumentResponse(ApiModel):
    id: UUID
    title: str
    category: str
    site_id: UUID | None
    site_name: str | None
    mime: DocumentMime
    size_bytes: int
    uploaded_by: UUID
    uploaded_by_name: str
    created_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def file_url(self) -> str:
        return f"/documents/{self.id}/file"

    @computed_field  # type: ignore[prop-decorator]
    @property
    def file_name(self) -> str:
        return create_safe_file_name(self.title, EXTENSION_BY_MIME[self.mime])
