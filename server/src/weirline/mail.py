from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from weirline.config import SmtpConfig

SMTP_TIMEOUT_S = 15


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the mail."""


class MailSender(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Deliver `mail`, or raise MailDeliveryError."""


class SmtpMailSender:
    def __init__(self, config: SmtpConfig) -> None:
        self._config = config

    async def send_mail(self, mail: Mail) -> None:
        config = self._config
        message = EmailMessage()
        message["From"] = config.mail_from
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(mail.body, cte="base64")
        try:
            await aiosmtplib.send(
                message,
                hostname=config.smtp_host,
                port=config.smtp_port,
                username=config.smtp_username,
                password=config.smtp_password.get_secret_value() if config.smtp_password else None,
                use_tls=config.smtp_security == "tls",
                start_tls=config.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_S,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(str(error)) from error
