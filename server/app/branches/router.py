from fastapi import APIRouter

from app.branches import service
from app.branches.schemas import Branch, BranchPatch
from app.dependencies import CoordinatorContext, UserContext

router = APIRouter(prefix="/branch", tags=["branch"])


@router.get("")
async def get_branch(context: UserContext) -> Branch:
    return Branch.model_validate(await service.get_branch(context))


@router.patch("")
async def update_branch(body: BranchPatch, context: CoordinatorContext) -> Branch:
    branch = await service.update_branch(context, patch=body)
    await context.session.commit()
    return Branch.model_validate(branch)
