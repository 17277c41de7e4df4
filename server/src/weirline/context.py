from dataclasses import dataclass

from weirline.clock import Clock
from weirline.config import Config
from weirline.database import SessionFactory
from weirline.ingestion.writer import ReportWriter
from weirline.mail import MailSender
from weirline.realtime.listener import ChangeListener


@dataclass(frozen=True)
class AppContext:
    """The resources of one server process."""

    config: Config
    clock: Clock
    mail_sender: MailSender
    session_factory: SessionFactory
    report_writer: ReportWriter
    change_listener: ChangeListener
