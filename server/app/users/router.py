from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query, status

from app.adapters.job_queue import enqueue_mail_or_log
from app.dependencies import AppServices, CoordinatorContext, UserContext
from app.pagination import PageQuery
from app.schemas import Page
from app.users import invitations, membership, profile, service
from app.users.schemas import PasswordUpdate, ProfilePatch, TeamMember, User, UserInvite

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_current_user(context: UserContext) -> User:
    return User.model_validate(await service.get_user(context, user_id=context.caller.user_id))


@router.patch("/me")
async def update_current_user(body: ProfilePatch, context: UserContext) -> User:
    await profile.update_profile(context, patch=body)
    await context.session.commit()
    return await get_current_user(context)


@router.put("/me/password")
async def set_password(body: PasswordUpdate, context: UserContext) -> User:
    """The current password is not required: a user who forgot it signs in with a code."""
    await profile.set_password(context, password=body.password)
    await context.session.commit()
    return await get_current_user(context)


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
    user = await invitations.invite_user(context, body=body)
    mail = await invitations.build_invitation_mail(context, user=user)
    await context.session.commit()
    background_tasks.add_task(enqueue_mail_or_log, services.job_queue, mail)
    return TeamMember.model_validate(user)


@router.post("/users/{record_id}/resend-invitation", status_code=status.HTTP_202_ACCEPTED)
async def resend_invitation(
    record_id: UUID,
    context: CoordinatorContext,
    services: AppServices,
    background_tasks: BackgroundTasks,
) -> TeamMember:
    user = await service.get_user(context, user_id=record_id)
    mail = await invitations.build_invitation_mail(context, user=user)
    background_tasks.add_task(enqueue_mail_or_log, services.job_queue, mail)
    return TeamMember.model_validate(user)


@router.post("/users/{record_id}/deactivate")
async def deactivate_user(record_id: UUID, context: CoordinatorContext) -> TeamMember:
    user = await membership.deactivate_user(context, user_id=record_id)
    await context.session.commit()
    return TeamMember.model_validate(user)


@router.post("/users/{record_id}/reactivate")
async def reactivate_user(record_id: UUID, context: CoordinatorContext) -> TeamMember:
    user = await membership.reactivate_user(context, user_id=record_id)
    await context.session.commit()
    return TeamMember.model_validate(user)
