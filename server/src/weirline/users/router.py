from uuid import UUID

from fastapi import APIRouter

from weirline.auth.dependencies import Admin, CurrentUser
from weirline.dependencies import Now, Session
from weirline.pagination import Page, PageQuery
from weirline.schemas import apply_patch
from weirline.sites import assignments
from weirline.users import service
from weirline.users.schemas import (
    Preferences,
    PreferencesUpdate,
    UserCreate,
    UserResponse,
    UserSitesUpdate,
    UserUpdate,
)

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_profile(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me")
async def update_preferences(user: CurrentUser, body: PreferencesUpdate) -> UserResponse:
    apply_patch(user, body, Preferences)
    return UserResponse.model_validate(user)


@router.get("/users")
async def list_users(session: Session, admin: Admin, page: PageQuery) -> Page[UserResponse]:
    return await service.list_users(session, page)


@router.post("/users", status_code=201)
async def create_user(session: Session, admin: Admin, body: UserCreate) -> UserResponse:
    return UserResponse.model_validate(await service.create_user(session, body))


@router.get("/users/{user_id}")
async def get_user(session: Session, admin: Admin, user_id: UUID) -> UserResponse:
    return UserResponse.model_validate(await service.get_user(session, user_id))


@router.patch("/users/{user_id}")
async def update_user(
    session: Session, admin: Admin, now: Now, user_id: UUID, body: UserUpdate
) -> UserResponse:
    return UserResponse.model_validate(await service.update_user(session, user_id, body, now))


@router.delete("/users/{user_id}", status_code=204)
async def deactivate_user(session: Session, admin: Admin, now: Now, user_id: UUID) -> None:
    """The record stays, so that history keeps the user's name."""
    await service.update_user(session, user_id, UserUpdate(active=False), now)


@router.put("/users/{user_id}/sites", status_code=204)
async def set_user_sites(
    session: Session, admin: Admin, now: Now, user_id: UUID, body: UserSitesUpdate
) -> None:
    """Replaces the user's assignments. Each site lists its own in `operatorIds`."""
    await assignments.set_user_sites(session, await service.get_user(session, user_id), body.site_ids, now)
