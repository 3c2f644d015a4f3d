from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from app.branches.schemas import BranchCreate
from app.branches.starter_setup import build_starter_profiles, build_starter_treatment_types
from app.context import RequestContext
from app.models import Branch, UserRole
from app.users.schemas import UserInvite
from app.users.service import create_user


async def get_branch(context: RequestContext) -> Branch:
    return await context.session.get_one(Branch, context.caller.branch_id)


async def create_branch(session: AsyncSession, *, body: BranchCreate, now: datetime) -> Branch:
    branch = Branch(name=body.name, time_zone=body.time_zone, created_at=now)
    session.add(branch)
    await session.flush()

    session.add_all(build_starter_treatment_types(branch.id))
    session.add_all(build_starter_profiles(branch.id))
    coordinator = UserInvite(
        email=body.coordinator_email, display_name=body.coordinator_name, role=UserRole.COORDINATOR
    )
    await create_user(session, branch_id=branch.id, body=coordinator, now=now)
    return branch
