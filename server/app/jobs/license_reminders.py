from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.adapters.mailer import Mail
from app.context import Services
from app.licenses.expiry import build_expiring_condition
from app.models import Branch, Credential, License, User, UserRole


async def send_license_reminders(session: AsyncSession, services: Services) -> None:
    """Mail the holder and the coordinators once per expiry date. A failure is retried next run."""
    for branch in (await session.scalars(select(Branch))).all():
        while license := await lock_next_license(session, branch=branch, now=services.get_time()):
            holder = await session.get_one(User, license.holder_id)
            for email in await list_recipients(session, holder=holder):
                await services.job_queue.enqueue_mail(build_reminder_mail(email, license, holder))
            license.reminded_expires_at = license.expires_at
            await session.commit()


async def lock_next_license(
    session: AsyncSession, *, branch: Branch, now: datetime
) -> License | None:
    licenses = await session.scalars(
        select(License)
        .where(
            License.branch_id == branch.id,
            build_expiring_condition(now.astimezone(ZoneInfo(branch.time_zone)).date()),
            License.reminded_expires_at.is_distinct_from(License.expires_at),
        )
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    return licenses.one_or_none()


async def list_recipients(session: AsyncSession, *, holder: User) -> list[str]:
    is_recipient = (User.id == holder.id) | (User.role == UserRole.COORDINATOR)
    emails = await session.scalars(
        select(Credential.email)
        .join(User)
        .where(User.branch_id == holder.branch_id, User.is_active, is_recipient)
    )
    return list(emails)


def build_reminder_mail(email: str, license: License, holder: User) -> Mail:
    expiry_date = f"{license.expires_at.day} {license.expires_at:%B %Y}"
    return Mail(
        recipient=email,
        subject=f"License {license.number} expires on {expiry_date}",
        body=(
            f"The {license.type} license {license.number}, held by {holder.display_name}, "
            f"is valid through {expiry_date}. After that day its work orders are read-only.\n\n"
            "Once it is renewed, a coordinator enters the new date under Licenses in Pestmark.\n"
        ),
    )
