"""The production entry point that each Uvicorn worker imports."""

import gc

from fastapi import FastAPI

from weirline.app import create_app
from weirline.clock import SystemClock
from weirline.config import Config, SmtpConfig
from weirline.mail import SmtpMailSender


def create_production_app() -> FastAPI:
    app = create_app(Config(), SystemClock(), SmtpMailSender(SmtpConfig()))
    # Excluding start-up objects from collection shortens the pauses during ingestion.
    gc.freeze()
    gc.set_threshold(50_000, 20, 100)
    return app
