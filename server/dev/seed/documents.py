from datetime import datetime, timedelta
from io import BytesIO

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.document_files import draw_process_diagram, draw_pump_manual
from dev.seed.users import SeededUsers
from weirline.context import AppContext
from weirline.documents.content import prepare_content
from weirline.documents.schemas import DocumentFields
from weirline.documents.service import create_document
from weirline.sites.models import Site

CONFINED_SPACE_RULES = """有限空间作业安全规定

一、适用范围
集水井、调节池、阀门井及其他通风不良的池、井。

二、作业前
1. 办理作业审批，指定监护人，严禁单人作业。
2. 先通风、再检测、后作业，检测氧气、硫化氢和可燃气体。
3. 相关水泵断电，并在应用中挂牌锁定。

三、作业中
1. 佩戴安全带、安全绳和便携式气体检测仪。
2. 保持连续通风，监护人不得离开井口。
3. 检测仪报警或身体不适时立即撤离。

四、应急
发现有人晕倒，立即拨打 119、120，严禁盲目下井施救。
"""
PUMP_SWITCHING_STEPS = """河东泵房倒泵操作步骤

1. 确认集水井液位高于停泵液位，备用泵无故障报警。
2. 打开备用泵出水阀，启动备用泵。
3. 观察 2 分钟，电流和流量平稳后停止原运行泵。
4. 在站点事件中记录倒泵时间和原因。
"""


async def seed_documents(
    context: AppContext, session: AsyncSession, users: SeededUsers, now: datetime
) -> None:
    site_ids = {site.name: site.id for site in await session.scalars(select(Site))}
    documents = [
        ("潜水排污泵现场手册（英文版）", "manuals", None, draw_pump_manual()),
        ("A/O 工艺流程图", "process_drawings", None, draw_process_diagram()),
        ("有限空间作业安全规定", "regulations", None, BytesIO(CONFINED_SPACE_RULES.encode("gb18030"))),
        ("倒泵操作步骤", "manuals", site_ids["河东泵房"], BytesIO(PUMP_SWITCHING_STEPS.encode())),
    ]
    for index, (title, category, site_id, source) in enumerate(documents):
        fields = DocumentFields(title=title, category=category, site_id=site_id)
        created_at = now - timedelta(days=2 + 6 * index)
        content = await prepare_content(source)
        await create_document(
            session, context.config.upload_directory, users.admin, fields, content, created_at
        )
