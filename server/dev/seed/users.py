from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from weirline.settings.schemas import SettingsUpdate
from weirline.settings.service import update_settings
from weirline.users.models import User
from weirline.users.schemas import UserCreate
from weirline.users.service import create_user


@dataclass(frozen=True)
class SeededUsers:
    admin: User
    email_operator: User
    phone_operator: User


async def seed_users(session: AsyncSession) -> SeededUsers:
    return SeededUsers(
        admin=await create_user(session, UserCreate(name="陈静", email="admin@example.com", role="admin")),
        email_operator=await create_user(
            session, UserCreate(name="王建国", email="operator1@example.com", role="operator")
        ),
        phone_operator=await create_user(
            session, UserCreate(name="李志强", phone="13800138000", role="operator")
        ),
    )


async def seed_support_contacts(session: AsyncSession) -> None:
    await update_settings(
        session, SettingsUpdate(support_phone="0572-5550100", support_email="support@example.com")
    )
