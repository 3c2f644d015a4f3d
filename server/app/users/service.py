from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from app.context import Caller, RequestContext
from app.errors import ConflictError, IdConflictError, NotFoundError
from app.models import Credential, User
from app.pagination import PageQuery, RowPage, fetch_page
from app.users.schemas import UserInvite


def select_visible_users(caller: Caller) -> Select[User]:
    """A coordinator sees the branch's users. A technician sees only their own row."""
    statement = select(User).options(joinedload(User.credential))
    if caller.is_coordinator:
        return statement.where(User.branch_id == caller.branch_id)
    return statement.where(User.id == caller.user_id)


async def get_user(context: RequestContext, *, user_id: UUID) -> User:
    statement = select_visible_users(context.caller).where(User.id == user_id)
    user = await context.session.scalar(statement)
    if user is None:
        raise NotFoundError(f"No user with id={user_id}")
    return user


def check_not_erased(user: User) -> None:
    if user.erased_at is not None:
        raise ConflictError(f"The user with id={user.id} was erased", code="user_erased")


async def list_users(context: RequestContext, *, query: PageQuery) -> RowPage[User]:
    statement = select_visible_users(context.caller)
    return await fetch_page(context.session, statement, sort_column=User.display_name, query=query)


async def create_user(
    session: AsyncSession, *, branch_id: UUID, body: UserInvite, now: datetime
) -> User:
    credential = await session.scalar(
        insert(Credential).values(email=body.email).on_conflict_do_nothing().returning(Credential)
    )
    if credential is None:
        raise ConflictError("An account with this email already exists", code="email_in_use")
    if await session.get(User, body.id) is not None:
        raise IdConflictError(body.id)

    user = User(
        id=body.id,
        branch_id=branch_id,
        credential=credential,
        display_name=body.display_name,
        role=body.role,
        created_at=now,
    )
    session.add(user)
    await session.flush()
    return user
