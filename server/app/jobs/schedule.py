from collections.abc import Awaitable, Callable

from celery.schedules import crontab
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import Services
from app.database import open_standalone_session
from app.jobs.auth_purge import purge_expired_auth_records
from app.jobs.license_reminders import send_license_reminders
from app.jobs.media_purge import purge_unreferenced_media
from app.jobs.retention import remove_erased_applicators
from app.settings import DatabaseSettings

Job = Callable[[AsyncSession, Services], Awaitable[None]]

# Times are UTC. Every job is idempotent, so a missed or repeated run is harmless.
JOB_SCHEDULES: dict[Job, crontab] = {
    send_license_reminders: crontab(minute=0),
    purge_expired_auth_records: crontab(minute=15),
    remove_erased_applicators: crontab(hour=2, minute=30),
    purge_unreferenced_media: crontab(hour=3, minute=30),
}
JOBS = {job.__name__: job for job in JOB_SCHEDULES}


async def run_job(name: str, settings: DatabaseSettings, services: Services) -> None:
    async with open_standalone_session(settings) as session:
        await JOBS[name](session, services)
