from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import cycle
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.county.sites import SITES
from dev.seed.event_pictures import Drawing, draw_gauge, draw_pump, draw_screen_channel, render_picture
from dev.seed.users import SeededUsers
from weirline.context import AppContext
from weirline.photos.content import prepare_photo
from weirline.photos.schemas import format_photo_url
from weirline.photos.service import create_photo
from weirline.site_events.models import EventType
from weirline.site_events.schemas import EventCreate
from weirline.site_events.service import create_event
from weirline.sites.models import Assignment, Site, SiteType
from weirline.users.models import User

HISTORY_DAY_COUNT = 45
TIME_ZONE = ZoneInfo("Asia/Shanghai")
VISIT_HOUR = 10


@dataclass(frozen=True)
class SeededEvent:
    age_days: int
    type: EventType
    note: str
    drawings: Sequence[Drawing] = ()


# The inspection interval and the age of the latest inspection, both in days.
INSPECTION_SCHEDULES = {
    "hedong": (7, 3),
    "nanmen": (7, 2),
    "xigang": (7, 7),
    "hehua": (7, 5),
    "zhuling": (14, 18),
    "shiqiao": (14, 4),
    "chayuan": (14, 16),
    "shuangxi": (7, 1),
    "huayuan": (30, 12),
}
INSPECTION_NOTES: dict[SiteType, tuple[str, ...]] = {
    "pump_room": (
        "例行巡检：两台泵运行平稳，无异响，出口压力正常，浮球动作灵敏。",
        "集水井液位正常，格栅有少量浮渣，已清理。控制柜内干燥。",
        "手动切换备用泵试运行 10 分钟，电流正常，止回阀无渗漏。",
    ),
    "wastewater_station": (
        "例行巡检：曝气均匀，出水清澈无异味，SV30 约 25%。",
        "风机油位正常，皮带松紧合适。加药桶余量约一半。",
        "出水取样送检，人工湿地植物长势良好，围栏完好。",
    ),
    "water_supply": (
        "例行巡检：水箱人孔上锁，供水压力稳定，余氯合格。",
        "变频泵切换正常，泵房地面无积水，紫外消毒器工作正常。",
    ),
}
OTHER_EVENTS = {
    "hedong": (
        SeededEvent(
            0,
            "repair",
            "1 号泵过载跳闸，拆检发现叶轮被布条缠绕，机械密封渗水。已报备件，暂由 2 号泵单独运行。",
            (draw_pump, draw_gauge),
        ),
        SeededEvent(6, "cleaning", "清理进水格栅，清出杂物约 2 袋，冲洗集水井浮球。", (draw_screen_channel,)),
        SeededEvent(15, "other", "供电所线路检修，停电约 2 小时，来电后两台泵自动恢复。"),
    ),
    "hehua": (
        SeededEvent(2, "repair", "更换风机皮带和空气滤芯，风压恢复正常。", (draw_gauge,)),
        SeededEvent(9, "cleaning", "清掏格栅井和调节池浮渣，清洗溶解氧探头。", (draw_screen_channel,)),
    ),
    "nanmen": (SeededEvent(8, "repair", "更换 2 号泵止回阀密封圈，试运行无渗漏。", (draw_pump,)),),
    "huayuan": (SeededEvent(20, "cleaning", "半年度水箱清洗消毒，水样已送疾控中心检测。"),),
}


def list_inspections(site_type: SiteType, interval_days: int, latest_age_days: int) -> list[SeededEvent]:
    ages = range(latest_age_days, HISTORY_DAY_COUNT, interval_days)
    return [
        SeededEvent(age, "inspection", note) for age, note in zip(ages, cycle(INSPECTION_NOTES[site_type]))
    ]


async def seed_event(
    context: AppContext, session: AsyncSession, site: Site, author: User, event: SeededEvent, now: datetime
) -> None:
    visit_day = now.astimezone(TIME_ZONE) - timedelta(days=event.age_days)
    at = min(visit_day.replace(hour=VISIT_HOUR, minute=len(event.note) % 60), now)
    upload_directory = context.config.upload_directory
    photos = [
        await create_photo(
            session, upload_directory, author, uuid4(), await prepare_photo(render_picture(drawing)), at
        )
        for drawing in event.drawings
    ]
    photo_urls = [format_photo_url(photo.id) for photo in photos]
    fields = EventCreate(type=event.type, note=event.note, photo_urls=photo_urls)
    await create_event(session, author, site.id, fields, at)


async def seed_site_events(
    context: AppContext, session: AsyncSession, users: SeededUsers, now: datetime
) -> None:
    key_by_name = {definition.name: definition.key for definition in SITES}
    for site, operator in await session.execute(
        select(Site, User).select_from(Site).join(Assignment).join(User)
    ):
        key = key_by_name[site.name]
        events = list(OTHER_EVENTS.get(key, ()))
        if key in INSPECTION_SCHEDULES:
            interval_days, latest_age_days = INSPECTION_SCHEDULES[key]
            site.inspection_interval_days = interval_days
            events += list_inspections(site.type, interval_days, latest_age_days)
        for event in events:
            await seed_event(context, session, site, operator, event, now)
