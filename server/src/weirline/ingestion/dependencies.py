from typing import Annotated

from fastapi import Request, Security
from fastapi.security import HTTPBearer

from weirline.errors import ApiError
from weirline.ingestion.gateway_keys import INVALID_GATEWAY_KEY, hash_gateway_key


class GatewayKeyBearer(HTTPBearer):
    async def __call__(self, request: Request) -> bytes:  # type: ignore[override]
        credentials = await super().__call__(request)
        if credentials is None:
            raise ApiError(INVALID_GATEWAY_KEY)
        return hash_gateway_key(credentials.credentials)


gateway_key_bearer = GatewayKeyBearer(scheme_name="GatewayKey", auto_error=False)

# The hash of the presented key. It is not yet known to belong to a site.
GatewayKeyHash = Annotated[bytes, Security(gateway_key_bearer)]
