import asyncio
import email.policy
from email import message_from_bytes

import pytest
from aiosmtpd.smtp import SMTP

from weirline.config import SmtpConfig
from weirline.mail import Mail, MailDeliveryError, SmtpMailSender

MAIL = Mail("li@example.com", "清堰登录验证码", "您的登录验证码是 123456。")


class Inbox:
    """An aiosmtpd handler that answers each mail with `reply`."""

    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.reply


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
async def smtp_server(inbox):
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(inbox, hostname="localhost"), "127.0.0.1", 0)
    yield server
    server.close()


def create_sender(smtp_server, security="none"):
    host, port = smtp_server.sockets[0].getsockname()
    return SmtpMailSender(
        SmtpConfig(
            smtp_host=host, smtp_port=port, smtp_security=security, mail_from="清堰 <noreply@example.com>"
        )
    )


async def test_chinese_mail_arrives_intact(smtp_server, inbox):
    await create_sender(smtp_server).send_mail(MAIL)

    [envelope] = inbox.envelopes
    message = message_from_bytes(envelope.content, policy=email.policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("noreply@example.com", [MAIL.recipient])
    assert (message["Subject"], message.get_content().strip()) == (MAIL.subject, MAIL.body)


async def test_refusal_raises_delivery_error(smtp_server, inbox):
    inbox.reply = "552 Mailbox full"

    with pytest.raises(MailDeliveryError, match="Mailbox full"):
        await create_sender(smtp_server).send_mail(MAIL)


async def test_stopped_server_raises_delivery_error(smtp_server):
    sender = create_sender(smtp_server)
    smtp_server.close()

    with pytest.raises(MailDeliveryError):
        await sender.send_mail(MAIL)


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_mail_is_not_sent_without_required_encryption(smtp_server, inbox, security):
    with pytest.raises(MailDeliveryError):
        await create_sender(smtp_server, security).send_mail(MAIL)

    assert inbox.envelopes == []


async def test_delivery_failure_does_not_change_sign_in_response(
    context, monkeypatch, smtp_server, inbox, anonymous, operator
):
    inbox.reply = "552 Mailbox full"
    monkeypatch.setattr(context.mail_sender, "send_mail", create_sender(smtp_server).send_mail)

    response = await anonymous.post("/auth/code", json={"identifier": operator.email})

    assert (response.status_code, len(inbox.envelopes)) == (202, 1)
