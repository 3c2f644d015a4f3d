from fastapi import APIRouter, BackgroundTasks, status

from app.adapters.job_queue import enqueue_mail_or_log
from app.auth import codes, service
from app.auth.schemas import CodeReceipt, CodeRequest, SignInRequest, SignInResponse
from app.auth.sessions import create_session_token, revoke_session
from app.dependencies import AppServices, DatabaseSession, SecretKey, UserContext
from app.users.schemas import User

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=status.HTTP_202_ACCEPTED)
async def request_code(
    body: CodeRequest,
    session: DatabaseSession,
    services: AppServices,
    secret_key: SecretKey,
    background_tasks: BackgroundTasks,
) -> CodeReceipt:
    code = await codes.issue_code(
        session, email=body.email, secret_key=secret_key, now=services.get_time()
    )
    user = await service.find_active_user(session, email=body.email)
    await session.commit()
    if user is not None:
        # After the response, so that neither timing nor a broker failure reveals the account.
        mail = codes.build_code_mail(email=body.email, code=code)
        background_tasks.add_task(enqueue_mail_or_log, services.job_queue, mail)
    return CodeReceipt(expires_in_minutes=codes.CODE_LIFETIME_MINUTES)


@router.post("/verify")
async def sign_in(
    body: SignInRequest, session: DatabaseSession, services: AppServices, secret_key: SecretKey
) -> SignInResponse:
    now = services.get_time()
    user = await service.verify_credentials(session, body=body, secret_key=secret_key, now=now)
    if user is None:
        # The recorded failure must outlive the error.
        await session.commit()
        raise service.build_sign_in_error(body)

    token = create_session_token(session, user_id=user.id, secret_key=secret_key, now=now)
    await session.commit()
    return SignInResponse(token=token, user=User.model_validate(user))


@router.post("/sign-out", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out(context: UserContext) -> None:
    await revoke_session(context.session, auth_session_id=context.caller.auth_session_id)
    await context.session.commit()
