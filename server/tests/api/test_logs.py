import logging
import re

import pytest

from weirline.mail import MailDeliveryError


@pytest.fixture(autouse=True)
def capture_all_levels(caplog):
    caplog.set_level(logging.DEBUG)


async def test_failed_sign_in_mail_is_logged_without_its_code(
    context, monkeypatch, caplog, anonymous, operator
):
    bodies = []

    async def refuse_mail(mail):
        bodies.append(mail.body)
        raise MailDeliveryError("552 Mailbox full")

    monkeypatch.setattr(context.mail_sender, "send_mail", refuse_mail)

    await anonymous.post("/auth/code", json={"identifier": operator.email})

    assert "Mailbox full" in caplog.text
    assert re.search(r"\d{6}", bodies[0])[0] not in caplog.text.replace(operator.email, "")


async def test_failed_report_is_logged_without_its_gateway_key(monkeypatch, caplog, station):
    async def fail_ingestion(*arguments):
        raise RuntimeError("ingestion failed")

    monkeypatch.setattr("weirline.ingestion.writer.ingest_submissions", fail_ingestion)

    await station.gateway.post("/gateway/reports", json={})

    assert "ingestion failed" in caplog.text
    assert station.gateway.token not in caplog.text


async def test_database_outage_is_logged_without_the_token(monkeypatch, caplog, operator):
    async def fail_authentication(session, secret_key, token, now):
        raise ConnectionResetError(token)

    monkeypatch.setattr("weirline.auth.dependencies.authenticate_token", fail_authentication)

    await operator.get("/me")

    assert "Database unavailable" in caplog.text
    assert operator.token not in caplog.text
