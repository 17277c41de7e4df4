"""When a site was last inspected and when its next inspection is due, as SQL expressions on Site."""

from datetime import datetime

from sqlalchemy import ColumnElement, Date, DateTime, cast, func, literal_column, select

from weirline.site_events.models import SiteEvent
from weirline.sites.models import Site

# The type is a literal so that a generic query plan can use the partial index.
LAST_INSPECTION_AT = (
    select(func.max(SiteEvent.occurred_at))
    .where(SiteEvent.site_id == Site.id, SiteEvent.type == literal_column("'inspection'"))
    .correlate(Site)
    .scalar_subquery()
)


def build_inspection_due_at(time_zone: str, now: datetime) -> ColumnElement[datetime]:
    """The start of the due day in `time_zone`, or NULL for a site without an interval."""
    interval_start_at = func.coalesce(LAST_INSPECTION_AT, Site.inspections_tracked_since, now)
    due_date = cast(func.timezone(time_zone, interval_start_at), Date) + Site.inspection_interval_days
    return func.timezone(time_zone, cast(due_date, DateTime), type_=DateTime(timezone=True))
