from fastapi import APIRouter

from app.branches import service
from app.branches.schemas import SELECTABLE_TIME_ZONES, Branch, BranchPatch
from app.dependencies import CoordinatorContext, UserContext
from app.schemas import Page

router = APIRouter(prefix="/branch", tags=["branch"])


@router.get("")
async def get_branch(context: UserContext) -> Branch:
    return Branch.model_validate(await service.get_branch(context))


@router.patch("")
async def update_branch(body: BranchPatch, context: CoordinatorContext) -> Branch:
    branch = await service.update_branch(context, patch=body)
    await context.session.commit()
    return Branch.model_validate(branch)


@router.get("/time-zones")
async def list_time_zones(_context: CoordinatorContext) -> Page[str]:
    return Page(items=SELECTABLE_TIME_ZONES, next_cursor=None)
