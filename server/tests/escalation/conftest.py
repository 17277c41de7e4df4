from datetime import timedelta

import pytest

from tests.support.smtp import LocalSmtpServer
from weirline.escalation.jobs import ESCALATION_JOB
from weirline.scheduler import run_job


@pytest.fixture
def escalate_after(context, clock, mails):
    """Advance the clock by the given duration, run the job, and return the mails that this run sent."""

    async def run_escalation(**duration):
        clock.advance_time(timedelta(**duration))
        mails.clear()
        await run_job(context, ESCALATION_JOB)
        return list(mails)

    return run_escalation


@pytest.fixture
async def smtp_server(context, monkeypatch):
    """A local SMTP server that receives the app's mail."""
    async with LocalSmtpServer() as server:
        monkeypatch.setattr(context.mail_sender, "send_mail", server.create_sender().send_mail)
        yield server
