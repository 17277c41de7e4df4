from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from weirline.schemas import ApiModel

URL_PREFIX = "/photos/"

PhotoSize = Literal["full", "thumbnail"]
PhotoUrl = Annotated[str, Field(pattern=rf"^{URL_PREFIX}[0-9a-f]{{8}}(-[0-9a-f]{{4}}){{3}}-[0-9a-f]{{12}}$")]


class PhotoResponse(ApiModel):
    url: str = Field(description="The path to list in an event's photoUrls. Reading it needs the token.")


def format_photo_url(photo_id: UUID) -> str:
    return f"{URL_PREFIX}{photo_id}"


def parse_photo_url(url: str) -> UUID:
    return UUID(url.removeprefix(URL_PREFIX))
