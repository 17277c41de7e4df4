"""Canonical forms of e-mail addresses and phone numbers."""

import unicodedata
from typing import Annotated

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from weirline.errors import InvalidValueError
from weirline.localization import LocalizedText

DEFAULT_PHONE_REGION = "CN"

INVALID_EMAIL = LocalizedText(en="Enter a valid e-mail address.", zh="请输入有效的邮箱地址。")
INVALID_PHONE = LocalizedText(en="Enter a valid phone number.", zh="请输入有效的手机号。")
INVALID_IDENTIFIER = LocalizedText(
    en="Enter a valid e-mail address or phone number.", zh="请输入有效的邮箱地址或手机号。"
)


def normalize_email(email: str) -> str:
    try:
        parsed = validate_email(
            unicodedata.normalize("NFKC", email).strip(), check_deliverability=False, allow_smtputf8=False
        )
    except EmailNotValidError as error:
        raise InvalidValueError(INVALID_EMAIL) from error
    return (parsed.ascii_email or parsed.normalized).lower()


def normalize_phone(phone: str) -> str:
    """Return `phone` in E.164 form."""
    try:
        parsed = phonenumbers.parse(unicodedata.normalize("NFKC", phone), DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException as error:
        raise InvalidValueError(INVALID_PHONE) from error
    if not phonenumbers.is_valid_number(parsed):
        raise InvalidValueError(INVALID_PHONE)
    return phonenumbers.format_number(parsed, phonenumbers.PhoneNumberFormat.E164)


def is_email(identifier: str) -> bool:
    return "@" in unicodedata.normalize("NFKC", identifier)


def normalize_identifier(identifier: str) -> str:
    try:
        return normalize_email(identifier) if is_email(identifier) else normalize_phone(identifier)
    except InvalidValueError as error:
        raise InvalidValueError(INVALID_IDENTIFIER) from error


Email = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]
Phone = Annotated[str, Field(max_length=40), AfterValidator(normalize_phone)]
Identifier = Annotated[str, Field(max_length=254), AfterValidator(normalize_identifier)]
