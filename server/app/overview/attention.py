"""Which work orders need a coordinator. The overview and the work order list share these."""

from datetime import datetime, time
from typing import Any, assert_never

from sqlalchemy import (
    ColumnElement,
    Date,
    Text,
    and_,
    any_,
    bindparam,
    cast,
    exists,
    func,
    literal_column,
    select,
)

from app.context import RequestContext
from app.late_records.queries import IS_OPEN_LATE_RECORD
from app.models import (
    OPEN_STATUSES,
    License,
    MutationLogEntry,
    Product,
    ProductApplication,
    User,
    WorkOrder,
)
from app.work_orders.schemas import AttentionKind

# Inlined, because a prepared statement's parameter cannot match a partial index.
IS_OPEN = WorkOrder.status.in_(bindparam(None, OPEN_STATUSES, literal_execute=True))


def get_start_of_today(context: RequestContext) -> datetime:
    return datetime.combine(context.today, time.min, context.caller.time_zone)


def build_attention_condition(context: RequestContext, kind: AttentionKind) -> ColumnElement[bool]:
    """Each condition is served by an index, so its cost is independent of history."""
    match kind:
        case AttentionKind.UNDER_GAS:
            return WorkOrder.under_gas_since.is_not(None)
        case AttentionKind.POSSIBLY_UNDER_GAS:
            is_gas_record = build_fumigant_condition(context) | build_high_reading_condition()
            return build_late_record_condition(context, is_gas_record)
        case AttentionKind.OVERDUE:
            is_past = WorkOrder.scheduled_at < get_start_of_today(context)
            # A fumigation is meant to stay under gas for days.
            return IS_OPEN & is_past & WorkOrder.under_gas_since.is_(None)
        case AttentionKind.PROBLEM_REPORTED:
            return IS_OPEN & WorkOrder.problem_reported_at.is_not(None)
        case AttentionKind.LATE_RECORDS:
            return build_late_record_condition(context)
        case AttentionKind.EXPIRED_LICENSE:
            return IS_OPEN & WorkOrder.license.has(License.expires_at < context.today)
        case AttentionKind.INVALID_ASSIGNMENT:
            return IS_OPEN & build_invalid_assignment_condition(context)
        case AttentionKind.UNREVIEWED:
            return WorkOrder.completed_at.is_not(None) & WorkOrder.reviewed_at.is_(None)
        case AttentionKind.COMPLETED_TODAY:
            return WorkOrder.completed_at >= get_start_of_today(context)
        case _:
            assert_never(kind)


def build_invalid_assignment_condition(context: RequestContext) -> ColumnElement[bool]:
    is_assignee_inactive = exists().where(User.id == WorkOrder.assignee_id, ~User.is_active)
    scheduled_date = cast(func.timezone(context.caller.time_zone.key, WorkOrder.scheduled_at), Date)
    # A license that has already expired is reported as EXPIRED_LICENSE.
    is_expiring = (License.expires_at >= context.today) & (License.expires_at < scheduled_date)
    return is_assignee_inactive | WorkOrder.license.has(is_expiring)


def build_late_record_condition(
    context: RequestContext, *entry_conditions: ColumnElement[bool]
) -> ColumnElement[bool]:
    work_order_ids = select(MutationLogEntry.work_order_id).where(
        MutationLogEntry.branch_id == context.caller.branch_id,
        IS_OPEN_LATE_RECORD,
        *entry_conditions,
    )
    # ARRAY() is evaluated first. With IN, the planner can probe once per work order instead.
    return WorkOrder.id == any_(func.array(work_order_ids.distinct().scalar_subquery()))


def build_fumigant_condition(context: RequestContext) -> ColumnElement[bool]:
    fumigant_ids = select(cast(Product.id, Text)).where(
        Product.branch_id == context.caller.branch_id, Product.fumigant.is_not(None)
    )
    product_id = MutationLogEntry.payload["productId"].as_string()
    return and_(MutationLogEntry.type == "productApplication.create", product_id.in_(fumigant_ids))


def build_high_reading_condition() -> ColumnElement[bool]:
    reading = MutationLogEntry.payload
    fumigant = ProductApplication.product["fumigant"]
    return (MutationLogEntry.type == "reading.create") & exists().where(
        ProductApplication.work_order_id == MutationLogEntry.work_order_id,
        normalize_json_symbol(reading["quantity"]) == normalize_json_symbol(fumigant["gas"]),
        normalize_json_symbol(reading["unit"]) == normalize_json_symbol(fumigant["unit"]),
        reading["value"] > fumigant["clearanceLimit"],
    )


def normalize_json_symbol(symbol: ColumnElement[Any]) -> ColumnElement[str]:
    """The SQL equivalent of readings.symbols.normalize_symbol."""
    normalized = func.normalize(symbol.as_string(), literal_column("NFKC"))
    return func.regexp_replace(func.lower(normalized), r"\s", "", "g")
