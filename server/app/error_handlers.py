import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from starlette.exceptions import HTTPException

from app.errors import ApiError, InternalError, InvalidInputError, UnavailableError
from app.schemas import ErrorBody
from app.validation_errors import convert_validation_errors

logger = logging.getLogger(__name__)


def build_error_response(request: Request, status_code: int, body: ErrorBody) -> JSONResponse:
    body.mutation_id = request.headers.get("Idempotency-Key")
    is_unauthorized = status_code == HTTPStatus.UNAUTHORIZED
    headers = {"WWW-Authenticate": "Bearer"} if is_unauthorized else None
    return JSONResponse(body.model_dump(mode="json"), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(request, error.status_code, ErrorBody.model_validate(error))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return await handle_api_error(request, convert_validation_errors(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        if isinstance(error.__cause__, ApiError):
            return await handle_api_error(request, error.__cause__)
        if isinstance(error.__cause__, DBAPIError):
            # From authenticating a large body. FastAPI's 400 would make the phone stop retrying.
            return await handle_api_error(request, UnavailableError("The database is unavailable"))
        if isinstance(error.__cause__, OSError):
            # An upload of over 1 MB is written to a temporary file before its route runs.
            message = f"The upload's temporary file was not written: {error.__cause__.strerror}"
            logger.error(message)
            return await handle_api_error(
                request, UnavailableError(message, code="media_storage_unavailable")
            )
        if isinstance(error.__cause__, RecursionError):
            cause = InvalidInputError("The JSON body is nested too deeply", code="nesting_too_deep")
            return await handle_api_error(request, cause)
        body = ErrorBody(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return build_error_response(request, error.status_code, body)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _error: Exception) -> JSONResponse:
        return await handle_api_error(request, InternalError("The request failed. Retry it."))
