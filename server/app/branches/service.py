from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.branches.schemas import BranchCreate, BranchPatch
from app.branches.starter_setup import build_starter_profiles, build_starter_treatment_types
from app.context import RequestContext
from app.models import Branch, UserRole
from app.updates.notifications import notify_change
from app.users.schemas import UserInvite
from app.users.service import create_user


async def get_branch(context: RequestContext) -> Branch:
    return await context.session.get_one(Branch, context.caller.branch_id)


async def lock_branch(context: RequestContext) -> None:
    """Lock the caller's branch row until the transaction ends."""
    # FOR NO KEY UPDATE does not block the foreign key checks of concurrent field work.
    await context.session.execute(
        select(Branch.id)
        .where(Branch.id == context.caller.branch_id)
        .with_for_update(key_share=True)
    )


async def update_branch(context: RequestContext, *, patch: BranchPatch) -> Branch:
    branch = await get_branch(context)
    for name, edit in patch:
        if edit is not None:
            setattr(branch, name, edit.value)
    await notify_change(context, technician_ids=None)
    return branch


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
