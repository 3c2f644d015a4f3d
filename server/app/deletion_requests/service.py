from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from app.branches.records import select_branch_records
from app.branches.service import lock_branch
from app.context import Caller, RequestContext
from app.deletion_requests import schemas
from app.deletion_requests.erasure import erase_user
from app.errors import NotFoundError
from app.models import OPEN_STATUSES, DeletionRequest, DeletionRequestState, User, WorkOrder
from app.pagination import fetch_page
from app.schemas import Page
from app.updates.notifications import notify_change


def select_visible_requests(caller: Caller) -> Select[DeletionRequest]:
    statement = select_branch_records(caller, DeletionRequest).options(
        joinedload(DeletionRequest.user).joinedload(User.credential)
    )
    if caller.is_coordinator:
        return statement
    return statement.where(DeletionRequest.user_id == caller.user_id)


async def list_requests(
    context: RequestContext, *, query: schemas.DeletionRequestQuery
) -> Page[schemas.DeletionRequest]:
    statement = select_visible_requests(context.caller)
    if query.user_id:
        statement = statement.where(DeletionRequest.user_id == query.user_id)
    if query.state:
        statement = statement.where(DeletionRequest.state == query.state)
    page = await fetch_page(
        context.session,
        statement,
        sort_column=DeletionRequest.created_at,
        query=query,
        is_descending=True,
    )
    items = await serialize_requests(context.session, page.items)
    return Page(items=items, next_cursor=page.next_cursor)


async def create_request(context: RequestContext) -> schemas.DeletionRequest:
    """Create the caller's request, or return the existing one."""
    caller, session = context.caller, context.session
    await session.execute(
        insert(DeletionRequest)
        .values(branch_id=caller.branch_id, user_id=caller.user_id, created_at=context.now)
        .on_conflict_do_nothing()
    )
    await notify_change(context, technician_ids=[caller.user_id])
    page = await list_requests(context, query=schemas.DeletionRequestQuery(user_id=caller.user_id))
    return page.items[0]


async def complete_request(
    context: RequestContext, *, request_id: UUID, secret_key: str
) -> schemas.DeletionRequest:
    await lock_branch(context)
    request = await context.session.scalar(
        select_visible_requests(context.caller).where(DeletionRequest.id == request_id)
    )
    if request is None:
        raise NotFoundError(f"No deletion request with id={request_id}")
    if request.state == DeletionRequestState.OPEN:
        await erase_user(context, user=request.user, secret_key=secret_key)
        request.state = DeletionRequestState.DONE
    [serialized_request] = await serialize_requests(context.session, [request])
    return serialized_request


async def serialize_requests(
    session: AsyncSession, requests: Sequence[DeletionRequest]
) -> list[schemas.DeletionRequest]:
    user_ids = [request.user_id for request in requests]
    rows = await session.execute(
        select(WorkOrder.assignee_id, func.count())
        .where(WorkOrder.assignee_id.in_(user_ids), WorkOrder.status.in_(OPEN_STATUSES))
        .group_by(WorkOrder.assignee_id)
    )
    open_order_counts = dict(rows.all())
    return [
        schemas.DeletionRequest(
            id=request.id,
            user_id=request.user_id,
            user_name=request.user.display_name,
            state=request.state,
            created_at=request.created_at,
            open_order_count=open_order_counts.get(request.user_id, 0),
        )
        for request in requests
    ]
