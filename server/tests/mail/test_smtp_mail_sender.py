import pytest

from tests.support.smtp import LocalSmtpServer
from weirline.mail import Mail, MailDeliveryError

MAIL = Mail("li@example.com", "清堰登录验证码", "您的登录验证码是 123456。")


@pytest.fixture
async def smtp_server():
    async with LocalSmtpServer() as server:
        yield server


async def test_chinese_mail_arrives_intact(smtp_server):
    await smtp_server.create_sender().send_mail(MAIL)

    [envelope] = smtp_server.envelopes
    [message] = smtp_server.messages
    assert (envelope.mail_from, envelope.rcpt_tos) == ("noreply@example.com", [MAIL.recipient])
    assert (message["Subject"], message.get_content().strip()) == (MAIL.subject, MAIL.body)


async def test_refusal_raises_delivery_error(smtp_server):
    smtp_server.reply = "552 Mailbox full"

    with pytest.raises(MailDeliveryError, match="Mailbox full"):
        await smtp_server.create_sender().send_mail(MAIL)


async def test_stopped_server_raises_delivery_error(smtp_server):
    sender = smtp_server.create_sender()
    smtp_server.stop_listening()

    with pytest.raises(MailDeliveryError):
        await sender.send_mail(MAIL)


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_mail_is_not_sent_without_required_encryption(smtp_server, security):
    with pytest.raises(MailDeliveryError):
        await smtp_server.create_sender(security).send_mail(MAIL)

    assert smtp_server.envelopes == []


async def test_delivery_failure_does_not_change_sign_in_response(
    context, monkeypatch, smtp_server, anonymous, operator
):
    smtp_server.reply = "552 Mailbox full"
    monkeypatch.setattr(context.mail_sender, "send_mail", smtp_server.create_sender().send_mail)

    response = await anonymous.post("/auth/code", json={"identifier": operator.email})

    assert (response.status_code, len(smtp_server.envelopes)) == (202, 1)
