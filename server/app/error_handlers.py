from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from app.errors import ApiError, InternalError, InvalidInputError
from app.schemas import ErrorBody, remove_unstorable_characters

MAX_REPORTED_FIELD_COUNT = 20
MAX_REPORTED_TEXT_LENGTH = 200
REQUEST_PARTS = {"body", "query", "path", "header", "payload"}


def convert_validation_errors(errors: Sequence[Mapping[str, Any]]) -> InvalidInputError:
    """Convert Pydantic errors, omitting the input: it can be a password, or NaN."""
    fields = []
    for error in errors[:MAX_REPORTED_FIELD_COUNT]:
        path = ".".join(str(part) for part in error["loc"] if part not in REQUEST_PARTS)
        fields.append(
            {
                "field": remove_unstorable_characters(path[:MAX_REPORTED_TEXT_LENGTH]),
                "code": error["type"],
                "message": remove_unstorable_characters(error["msg"][:MAX_REPORTED_TEXT_LENGTH]),
            }
        )
    summary = "; ".join(f"{field['field'] or 'body'}: {field['message']}" for field in fields)
    return InvalidInputError(f"Invalid input. {summary}", details={"fields": fields})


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
        if isinstance(error.__cause__, RecursionError):
            cause = InvalidInputError("The JSON body is nested too deeply", code="nesting_too_deep")
            return await handle_api_error(request, cause)
        body = ErrorBody(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return build_error_response(request, error.status_code, body)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _error: Exception) -> JSONResponse:
        return await handle_api_error(request, InternalError("The request failed. Retry it."))
