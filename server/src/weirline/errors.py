"""The exceptions that features raise. `error_handlers` turns them into responses."""

from dataclasses import dataclass

from starlette.exceptions import HTTPException

from weirline.localization import Language, LocalizedText


@dataclass(frozen=True)
class ErrorType(LocalizedText):
    status_code: int
    code: str
    # The camelCase request field that the message belongs to.
    field: str | None = None


class ApiError(HTTPException):
    """A refusal. `parameters` fill the placeholders of the message in `error_type`."""

    def __init__(
        self, error_type: ErrorType, *, retry_after_s: int | None = None, **parameters: object
    ) -> None:
        headers = None if retry_after_s is None else {"Retry-After": str(retry_after_s)}
        super().__init__(error_type.status_code, error_type.code, headers)
        self.error_type = error_type
        self.parameters = {"retry_after_s": retry_after_s, **parameters}

    def render_message(self, language: Language) -> str:
        return self.error_type.render(language, **self.parameters)


class InvalidValueError(ValueError):
    """Raised by a Pydantic validator to give a field its own localized message."""

    def __init__(self, text: LocalizedText) -> None:
        super().__init__(text.en)
        self.text = text


BAD_REQUEST = ErrorType(400, "bad_request", en="The request could not be read.", zh="无法读取请求内容。")
UNAUTHENTICATED = ErrorType(401, "unauthenticated", en="Sign in to continue.", zh="请登录后继续。")
FORBIDDEN = ErrorType(403, "forbidden", en="Only an admin can do this.", zh="仅管理员可执行此操作。")
NOT_FOUND = ErrorType(404, "not_found", en="This item is no longer available.", zh="该内容已不可用。")
METHOD_NOT_ALLOWED = ErrorType(
    405, "method_not_allowed", en="This address does not accept that method.", zh="该地址不支持此请求方法。"
)
BODY_TOO_LARGE = ErrorType(
    413, "body_too_large", en="The upload is larger than {limit_mb} MB.", zh="上传内容超过 {limit_mb} MB。"
)
VALIDATION_FAILED = ErrorType(
    422, "validation_failed", en="Some entries need correcting.", zh="部分内容需要修改。"
)
INTERNAL_ERROR = ErrorType(
    500, "internal_error", en="The server hit a problem. Try again.", zh="服务器出现问题，请重试。"
)
UNAVAILABLE = ErrorType(
    503, "unavailable", en="The server is busy. Try again shortly.", zh="服务器繁忙，请稍后重试。"
)
