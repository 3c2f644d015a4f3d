from sqlalchemy import func, select

from app.context import RequestContext
from app.models import WorkOrder
from app.overview.schemas import SiteSuggestion
from app.work_orders.search import build_search_condition
from app.work_orders.visibility import build_visible_condition

MAX_SUGGESTION_COUNT = 8
# Bounds the grouping when a short search matches most of the branch's history.
MAX_MATCH_COUNT = 500
TRIGRAM_LENGTH = 3


async def list_site_suggestions(context: RequestContext, *, search: str) -> list[SiteSuggestion]:
    """Return the distinct clients and addresses that match `search`, latest visit first."""
    latest_visits = (
        select(WorkOrder.client_name, WorkOrder.address_label, WorkOrder.scheduled_at)
        .where(build_visible_condition(context.caller))
        .order_by(WorkOrder.scheduled_at.desc())
        .limit(MAX_MATCH_COUNT)
    )
    is_match = build_search_condition(search)
    if all(len(word) < TRIGRAM_LENGTH for word in search.split()):
        # The trigram index cannot serve these words, so only the latest visits are searched.
        is_match &= WorkOrder.id.in_(latest_visits.with_only_columns(WorkOrder.id))
    matches = latest_visits.where(is_match).subquery()
    site_columns = (matches.c.client_name, matches.c.address_label)
    rows = await context.session.execute(
        select(*site_columns)
        .group_by(*site_columns)
        .order_by(func.max(matches.c.scheduled_at).desc(), *site_columns)
        .limit(MAX_SUGGESTION_COUNT)
    )
    return [SiteSuggestion.model_validate(row) for row in rows]
