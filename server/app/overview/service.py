from typing import TypeVar

from sqlalchemy import ColumnElement, ScalarSelect, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.branches.records import select_branch_records
from app.context import RequestContext
from app.database import begin_consistent_read
from app.deletion_requests.schemas import DeletionRequest as DeletionRequestSchema
from app.deletion_requests.service import select_visible_requests, serialize_requests
from app.licenses.expiry import build_expiring_condition
from app.licenses.schemas import License as LicenseSchema
from app.licenses.service import select_visible_licenses, serialize_license
from app.models import (
    DeletionRequest,
    DeletionRequestState,
    License,
    MeasurementPoint,
    User,
    WorkOrder,
    WorkOrderStatus,
)
from app.overview import schemas
from app.overview.attention import build_attention_condition
from app.overview.schemas import MAX_COUNT, Summary
from app.work_orders.schemas import COMPLETED_KINDS, AttentionKind
from app.work_orders.schemas import WorkOrder as WorkOrderSchema
from app.work_orders.visibility import build_visible_condition, select_visible_work_orders

RowT = TypeVar("RowT")

EXAMPLE_COUNT = 3


async def get_overview(context: RequestContext) -> schemas.Overview:
    await begin_consistent_read(context.session)
    kinds = [kind for kind in AttentionKind if kind not in COMPLETED_KINDS]
    summaries = [await summarize_attention(context, kind) for kind in kinds]
    return schemas.Overview(
        counts=await count_statuses(context),
        attention=[summary for summary in summaries if summary.count],
        expiring_licenses=await summarize_expiring_licenses(context),
        deletion_requests=await summarize_deletion_requests(context),
        unreviewed=await summarize_unreviewed(context),
        setup=await get_setup_progress(context),
    )


async def fetch_examples(session: AsyncSession, statement: Select[RowT]) -> tuple[list[RowT], int]:
    """Return the first rows of the ordered `statement`, and its row count up to MAX_COUNT."""
    examples = list(await session.scalars(statement.limit(EXAMPLE_COUNT)))
    if len(examples) < EXAMPLE_COUNT:
        return examples, len(examples)
    counts = await session.scalars(
        select(func.count()).select_from(statement.limit(MAX_COUNT).subquery())
    )
    return examples, counts.one()


async def count_statuses(context: RequestContext) -> schemas.StatusCounts:
    def select_count(condition: ColumnElement[bool]) -> ScalarSelect[int]:
        is_visible = build_visible_condition(context.caller)
        return select(func.count()).where(is_visible, condition).scalar_subquery()

    result = await context.session.execute(
        select(
            select_count(WorkOrder.status == WorkOrderStatus.PENDING),
            select_count(WorkOrder.status == WorkOrderStatus.IN_PROGRESS),
            select_count(build_attention_condition(context, AttentionKind.COMPLETED_TODAY)),
        )
    )
    pending, in_progress, completed_today = result.one()
    return schemas.StatusCounts(
        pending=pending, in_progress=in_progress, completed_today=completed_today
    )


async def summarize_attention(
    context: RequestContext, kind: AttentionKind
) -> schemas.AttentionSummary:
    work_orders, count = await fetch_examples(
        context.session,
        select_visible_work_orders(context.caller)
        .where(build_attention_condition(context, kind))
        .order_by(WorkOrder.scheduled_at, WorkOrder.id),
    )
    examples = [WorkOrderSchema.model_validate(work_order) for work_order in work_orders]
    return schemas.AttentionSummary(kind=kind, count=count, examples=examples)


async def summarize_unreviewed(context: RequestContext) -> Summary[schemas.UnreviewedWorkOrder]:
    work_orders, count = await fetch_examples(
        context.session,
        select_visible_work_orders(context.caller)
        .where(build_attention_condition(context, AttentionKind.UNREVIEWED))
        .order_by(WorkOrder.completed_at.desc(), WorkOrder.id.desc()),
    )
    rows = await context.session.execute(
        select(MeasurementPoint.work_order_id, func.count())
        .where(MeasurementPoint.work_order_id.in_(work_order.id for work_order in work_orders))
        .group_by(MeasurementPoint.work_order_id)
    )
    point_counts = dict(rows.all())
    examples = [
        schemas.UnreviewedWorkOrder(
            **dict(WorkOrderSchema.model_validate(work_order)),
            point_count=point_counts.get(work_order.id, 0),
        )
        for work_order in work_orders
    ]
    return Summary(count=count, examples=examples)


async def summarize_expiring_licenses(context: RequestContext) -> Summary[LicenseSchema]:
    licenses, count = await fetch_examples(
        context.session,
        select_visible_licenses(context.caller)
        .where(build_expiring_condition(context.today))
        .order_by(License.expires_at, License.id),
    )
    examples = [serialize_license(license, today=context.today) for license in licenses]
    return Summary(count=count, examples=examples)


async def summarize_deletion_requests(context: RequestContext) -> Summary[DeletionRequestSchema]:
    requests, count = await fetch_examples(
        context.session,
        select_visible_requests(context.caller)
        .where(DeletionRequest.state == DeletionRequestState.OPEN)
        .order_by(DeletionRequest.created_at, DeletionRequest.id),
    )
    return Summary(count=count, examples=await serialize_requests(context.session, requests))


async def get_setup_progress(context: RequestContext) -> schemas.SetupProgress:
    caller = context.caller
    other_users = select_branch_records(caller, User).where(User.id != caller.user_id)
    result = await context.session.execute(
        select(
            other_users.exists().label("has_invited_user"),
            select_visible_licenses(caller).exists().label("has_license"),
            select_visible_work_orders(caller).exists().label("has_work_order"),
        )
    )
    return schemas.SetupProgress.model_validate(result.one())
