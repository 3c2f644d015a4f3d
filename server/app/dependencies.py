from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.sessions import authenticate_token
from app.context import RequestContext, Services, check_coordinator_role
from app.errors import UnauthorizedError
from app.settings import Settings

bearer_scheme = HTTPBearer(auto_error=False)


async def get_services(connection: HTTPConnection) -> Services:
    return cast(Services, connection.app.state.services)


async def get_secret_key(connection: HTTPConnection) -> str:
    return cast(Settings, connection.app.state.settings).secret_key.get_secret_value()


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield a session that never commits by itself: a route commits before it responds."""
    async with connection.app.state.session_factory() as session:
        yield session


AppServices = Annotated[Services, Depends(get_services)]
SecretKey = Annotated[str, Depends(get_secret_key)]
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
BearerToken = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def get_request_context(
    session: DatabaseSession, services: AppServices, secret_key: SecretKey, bearer: BearerToken
) -> RequestContext:
    if bearer is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    now = services.get_time()
    caller = await authenticate_token(
        session, token=bearer.credentials, secret_key=secret_key, now=now
    )
    # Returns the connection to the pool: the route may do slow work before its next statement.
    await session.commit()
    return RequestContext(session=session, caller=caller, now=now)


UserContext = Annotated[RequestContext, Depends(get_request_context)]


async def authenticate_request(request: Request) -> None:
    """Raise UnauthorizedError unless `request` has a valid token. For use outside a route."""
    async with request.app.state.session_factory() as session:
        await get_request_context(
            session,
            await get_services(request),
            await get_secret_key(request),
            await bearer_scheme(request),
        )


async def get_coordinator_context(context: UserContext) -> RequestContext:
    check_coordinator_role(context.caller)
    return context


CoordinatorContext = Annotated[RequestContext, Depends(get_coordinator_context)]
