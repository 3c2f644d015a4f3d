from typing import Annotated

from fastapi import APIRouter, Query

from app.dependencies import CoordinatorContext
from app.overview import service, suggestions
from app.overview.schemas import Overview, SiteSuggestion, SiteSuggestionQuery
from app.schemas import Page

router = APIRouter(tags=["overview"])


@router.get("/overview")
async def get_overview(context: CoordinatorContext) -> Overview:
    return await service.get_overview(context)


@router.get("/site-suggestions")
async def list_site_suggestions(
    query: Annotated[SiteSuggestionQuery, Query()], context: CoordinatorContext
) -> Page[SiteSuggestion]:
    items = await suggestions.list_site_suggestions(context, search=query.search)
    return Page(items=items, next_cursor=None)
