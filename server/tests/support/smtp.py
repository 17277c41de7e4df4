import asyncio
import email.policy
from email import message_from_bytes

from aiosmtpd.smtp import SMTP

from weirline.config import SmtpConfig
from weirline.mail import SmtpMailSender

HOST = "127.0.0.1"


class LocalSmtpServer:
    """An aiosmtpd server and handler. It answers each mail with `reply`, and restarts on the same port."""

    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"
        self.has_received_mail = asyncio.Event()
        self.may_reply = asyncio.Event()
        self.may_reply.set()
        self._port = 0
        self._server = None

    @property
    def messages(self):
        return [message_from_bytes(item.content, policy=email.policy.default) for item in self.envelopes]

    async def start_listening(self):
        loop = asyncio.get_running_loop()
        self._server = await loop.create_server(lambda: SMTP(self, hostname="localhost"), HOST, self._port)
        self._port = self._server.sockets[0].getsockname()[1]

    def stop_listening(self):
        self._server.close()

    def create_sender(self, security="none"):
        return SmtpMailSender(
            SmtpConfig(
                smtp_host=HOST,
                smtp_port=self._port,
                smtp_security=security,
                mail_from="清堰 <noreply@example.com>",
            )
        )

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        self.has_received_mail.set()
        await self.may_reply.wait()
        return self.reply

    async def __aenter__(self):
        await self.start_listening()
        return self

    async def __aexit__(self, *exception_info):
        self.may_reply.set()
        self.stop_listening()
