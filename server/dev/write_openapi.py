"""Writes openapi.json. With --check, fails if that file is out of date."""

import json
from pathlib import Path

import typer

from dev.config import create_development_config
from dev.databases import DEFAULT_DATABASE_URL
from dev.fakes import AdjustableClock, RecordingMailSender
from weirline.app import create_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def write_openapi(check: bool = False) -> None:
    config = create_development_config(DEFAULT_DATABASE_URL, Path())
    document = create_app(config, AdjustableClock(), RecordingMailSender()).openapi()
    content = json.dumps(document, indent=2, ensure_ascii=False) + "\n"
    if not check:
        OPENAPI_PATH.write_text(content, encoding="utf-8")
    elif OPENAPI_PATH.read_text(encoding="utf-8") != content:
        raise SystemExit("server/openapi.json is out of date; run `npm run generate:api`")


if __name__ == "__main__":
    typer.run(write_openapi)
