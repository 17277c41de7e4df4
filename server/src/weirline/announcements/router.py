from fastapi import APIRouter

from weirline.announcements import service
from weirline.announcements.schemas import AnnouncementCreate, AnnouncementResponse
from weirline.auth.dependencies import Admin
from weirline.dependencies import Now, Session

router = APIRouter(tags=["announcements"])


@router.post("/announcements", status_code=201)
async def publish_announcement(
    session: Session, admin: Admin, now: Now, body: AnnouncementCreate
) -> AnnouncementResponse:
    return AnnouncementResponse(recipient_count=await service.publish_announcement(session, body, now))
