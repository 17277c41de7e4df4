from typing import Any

from weirline.alarms.text import LEVEL_NAMES, render_alarm_title, render_breach
from weirline.localization import Language, LocalizedText
from weirline.messages.models import Message, TemplateKey
from weirline.messages.schemas import MessageResponse

# The title and body of each template.
TEMPLATES: dict[TemplateKey, tuple[LocalizedText, LocalizedText]] = {
    "alarm_opened": (
        LocalizedText(en="{level_name}: {alarm_title}", zh="{level_name}：{alarm_title}"),
        LocalizedText(en="{alarm_details}", zh="{alarm_details}"),
    ),
    "alarm_upgraded": (
        LocalizedText(en="Now critical: {alarm_title}", zh="升级为严重：{alarm_title}"),
        LocalizedText(en="{alarm_details}", zh="{alarm_details}"),
    ),
    "site_assigned": (
        LocalizedText(en="New site assigned", zh="新分配的站点"),
        LocalizedText(en="You now look after {site_name}.", zh="{site_name}现由您负责运维。"),
    ),
    "inspection_due": (
        LocalizedText(en="Inspection due", zh="巡检到期"),
        LocalizedText(en="{site_name} is due for an inspection.", zh="{site_name}已到巡检时间。"),
    ),
    "announcement": (LocalizedText(en="{title}", zh="{title}"), LocalizedText(en="{body}", zh="{body}")),
}


def render_alarm_parameters(parameters: dict[str, Any], language: Language) -> dict[str, str]:
    details = [parameters["site_name"]]
    if parameters["value"] is not None:
        details.append(
            render_breach(parameters["value"], parameters["threshold"], parameters["unit"], language)
        )
    return {
        "level_name": LEVEL_NAMES[parameters["level"]].render(language),
        "alarm_title": render_alarm_title(parameters["kind"], parameters["subject_name"], language),
        "alarm_details": " · ".join(details),
    }


def render_message(message: Message, language: Language) -> MessageResponse:
    title, body = TEMPLATES[message.template_key]
    parameters = message.parameters
    if message.kind == "alarm":
        parameters = render_alarm_parameters(parameters, language)
    return MessageResponse(
        id=message.id,
        user_id=message.user_id,
        kind=message.kind,
        level=message.parameters.get("level"),
        title=title.render(language, **parameters),
        body=body.render(language, **parameters),
        link_type=message.link_type,
        link_id=message.link_id,
        read=message.read,
        created_at=message.created_at,
    )
