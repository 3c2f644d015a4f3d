from app.context import RequestContext, check_coordinator_role
from app.models import WorkOrder
from app.overview.attention import build_attention_condition
from app.pagination import RowPage, fetch_page
from app.work_orders.schemas import COMPLETED_KINDS, WorkOrderQuery
from app.work_orders.search import build_search_condition
from app.work_orders.visibility import select_visible_work_orders


async def list_work_orders(context: RequestContext, *, query: WorkOrderQuery) -> RowPage[WorkOrder]:
    statement = select_visible_work_orders(context.caller)
    if query.attention:
        check_coordinator_role(context.caller)
        statement = statement.where(build_attention_condition(context, query.attention))
    if query.license_id:
        statement = statement.where(WorkOrder.license_id == query.license_id)
    if query.assignee_id:
        statement = statement.where(WorkOrder.assignee_id == query.assignee_id)
    if query.status:
        statement = statement.where(WorkOrder.status.in_(query.status))
    if query.search:
        statement = statement.where(build_search_condition(query.search))
    if query.scheduled_from:
        statement = statement.where(WorkOrder.scheduled_at >= query.scheduled_from)
    if query.scheduled_to:
        statement = statement.where(WorkOrder.scheduled_at < query.scheduled_to)
    is_completed_list = query.attention in COMPLETED_KINDS
    return await fetch_page(
        context.session,
        statement,
        sort_column=WorkOrder.completed_at if is_completed_list else WorkOrder.scheduled_at,
        query=query,
        is_descending=query.direction == "descending",
    )
