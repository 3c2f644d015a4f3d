from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.dependencies import authenticate_request
from app.errors import ApiError, ContentTooLargeError
from app.limits import MAX_ANONYMOUS_BODY_BYTES, MAX_JSON_BODY_BYTES, MAX_PHOTO_BYTES

UPLOAD_PATH = "/photos"
MAX_UPLOAD_BODY_BYTES = MAX_PHOTO_BYTES + 64 * 1024


class BodyLimitMiddleware:
    """Refuse oversized bodies while they are read, so that the refusal has the API's error body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            receive = LimitedBodyReader(Request(scope, receive)).receive_message
        await self.app(scope, receive, send)


class LimitedBodyReader:
    def __init__(self, request: Request) -> None:
        is_upload = request.scope["path"].endswith(UPLOAD_PATH)
        self.request = request
        self.max_bytes = MAX_UPLOAD_BODY_BYTES if is_upload else MAX_JSON_BODY_BYTES
        self.received_bytes = 0
        self.is_authenticated = False

    async def receive_message(self) -> Message:
        try:
            await self.check_size(int(self.request.headers.get("content-length", 0)))
            message = await self.request.receive()
            self.received_bytes += len(message.get("body", b""))
            await self.check_size(self.received_bytes)
        except ApiError as error:
            # FastAPI turns any other exception that is raised while it reads a body into a 400.
            raise HTTPException(error.status_code) from error
        return message

    async def check_size(self, size_bytes: int) -> None:
        if size_bytes > self.max_bytes:
            raise ContentTooLargeError(f"Request body exceeds {self.max_bytes} bytes")
        # FastAPI reads and parses the whole body before it runs a route's authentication.
        if size_bytes > MAX_ANONYMOUS_BODY_BYTES and not self.is_authenticated:
            await authenticate_request(self.request)
            self.is_authenticated = True
