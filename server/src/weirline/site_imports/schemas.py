from pydantic import Field

from weirline.schemas import ApiModel, Latitude, Longitude, Name
from weirline.sites.models import SiteType
from weirline.sites.schemas import AddressText

MAX_LISTED_COUNT = 200


class SiteCopy(ApiModel):
    name: Name
    lat: Latitude
    lng: Longitude
    address_text: AddressText = ""


class RowError(ApiModel):
    row: int = Field(description="The row number that a spreadsheet shows.")
    column: str = Field(description="The header, as the file spells it.")
    message: str


class ImportCounts(ApiModel):
    created: int
    updated: int
    unchanged: int


class ImportedSite(ApiModel):
    name: str
    type: SiteType
    is_new: bool
    device_count: int
    point_count: int


class ImportChange(ApiModel):
    """One stored value that the file replaces."""

    row: int
    column: str
    subject: str
    old_value: str
    new_value: str


class SiteImportResponse(ApiModel):
    """Each list holds at most 200 entries. With errors, nothing is counted and only `errors` is filled."""

    error_count: int
    errors: list[RowError]
    ignored_columns: list[str]
    site_counts: ImportCounts
    device_counts: ImportCounts
    point_counts: ImportCounts
    sites: list[ImportedSite]
    change_count: int
    changes: list[ImportChange]
