from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query, status

from app.branches.service import get_branch
from app.dependencies import AppServices, CoordinatorContext, UserContext
from app.pagination import PageQuery
from app.schemas import Page
from app.updates.notifications import notify_change
from app.users import service
from app.users.schemas import TeamMember, User, UserInvite

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_current_user(context: UserContext) -> User:
    return User.model_validate(await service.get_user(context, user_id=context.caller.user_id))


@router.get("/users")
async def list_users(
    query: Annotated[PageQuery, Query()], context: CoordinatorContext
) -> Page[TeamMember]:
    return Page[TeamMember].model_validate(await service.list_users(context, query=query))


@router.post("/users", status_code=status.HTTP_201_CREATED)
async def invite_user(
    body: UserInvite,
    context: CoordinatorContext,
    services: AppServices,
    background_tasks: BackgroundTasks,
) -> TeamMember:
    branch = await get_branch(context)
    user = await service.create_user(
        context.session, branch_id=branch.id, body=body, now=context.now
    )
    await notify_change(context, technician_ids=[])
    await context.session.commit()
    mail = service.build_invitation_mail(
        email=body.email, display_name=body.display_name, branch_name=branch.name
    )
    background_tasks.add_task(services.job_queue.enqueue_mail, mail)
    return TeamMember.model_validate(user)
