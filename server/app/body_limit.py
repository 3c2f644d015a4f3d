from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.status import HTTP_413_CONTENT_TOO_LARGE
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.limits import MAX_JSON_BODY_BYTES, MAX_PHOTO_BYTES

UPLOAD_PATH = "/photos"
MAX_UPLOAD_BODY_BYTES = MAX_PHOTO_BYTES + 64 * 1024


class BodyLimitMiddleware:
    """Refuse oversized bodies while they are read, so that the 413 has the API's error body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        is_upload = scope["path"].endswith(UPLOAD_PATH)
        max_bytes = MAX_UPLOAD_BODY_BYTES if is_upload else MAX_JSON_BODY_BYTES
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(declared_bytes, max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes, max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


def check_body_size(size_bytes: int, max_bytes: int) -> None:
    if size_bytes > max_bytes:
        raise HTTPException(HTTP_413_CONTENT_TOO_LARGE, f"Request body exceeds {max_bytes} bytes")
