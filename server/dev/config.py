from pathlib import Path

from pydantic import SecretStr

from weirline.config import Config

SECRET_KEY = "development-only-secret-key-0123456789"


def create_development_config(
    database_url: str, upload_directory: Path, hj212_port: int | None = None
) -> Config:
    return Config(
        database_url=database_url,
        secret_key=SecretStr(SECRET_KEY),
        upload_directory=upload_directory,
        hj212_port=hj212_port,
    )
