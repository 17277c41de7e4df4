from email.utils import parseaddr
from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

Port = Annotated[int, Field(ge=1, le=65535)]


def check_sender_address(sender: str) -> str:
    local_part, _, domain = parseaddr(sender)[1].partition("@")
    if not local_part or not domain:
        raise ValueError("expected an e-mail address, optionally as Name <address>")
    return sender


class DatabaseConfig(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class SigningConfig(DatabaseConfig):
    secret_key: SecretStr = Field(min_length=32)


class Config(SigningConfig):
    upload_directory: Path
    hj212_port: Port | None = None
    # The address to listen on. `weirline serve` passes --host to its workers through this variable.
    host: str = Field(default="127.0.0.1", validation_alias="WEIRLINE_HOST")


class SmtpConfig(BaseSettings):
    model_config = DatabaseConfig.model_config

    smtp_host: str
    # None selects the standard port of smtp_security.
    smtp_port: Port | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: Annotated[str, AfterValidator(check_sender_address)]
