from app.adapters.mailer import Mail
from app.branches.service import get_branch
from app.context import RequestContext
from app.errors import ConflictError
from app.models import User
from app.updates.notifications import notify_change
from app.users.schemas import UserInvite
from app.users.service import create_user


async def invite_user(context: RequestContext, *, body: UserInvite) -> User:
    user = await create_user(
        context.session, branch_id=context.caller.branch_id, body=body, now=context.now
    )
    await notify_change(context, technician_ids=[])
    return user


async def build_invitation_mail(context: RequestContext, *, user: User) -> Mail:
    if not user.is_active or user.email is None:
        raise ConflictError(f"The user with id={user.id} is deactivated", code="user_inactive")
    branch = await get_branch(context)
    return Mail(
        recipient=user.email,
        subject=f"{branch.name} invited you to Pestmark",
        body=(
            f"Hello {user.display_name},\n\n"
            f"{branch.name} uses Pestmark for its work orders. Open the app, enter {user.email} "
            "and tap Send code to sign in.\n"
        ),
    )
