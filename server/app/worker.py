"""The Celery application: `celery --app app.worker worker`, and one `... beat` process."""

import asyncio

from aiosmtplib import SMTPException

from app.adapters.job_queue import SEND_MAIL_TASK, create_celery_app
from app.adapters.mailer import Mail, SmtpMailer
from app.jobs.schedule import JOB_SCHEDULES, run_job
from app.main import create_production_services
from app.settings import AdapterSettings, DatabaseSettings

MAX_MAIL_RETRY_COUNT = 8
PERIODIC_JOB_TASK = "run_periodic_job"

settings = AdapterSettings()
database_settings = DatabaseSettings()
services = create_production_services(settings)
celery_app = create_celery_app(settings.redis_url)
celery_app.conf.beat_schedule = {
    job.__name__: {"task": PERIODIC_JOB_TASK, "args": [job.__name__], "schedule": schedule}
    for job, schedule in JOB_SCHEDULES.items()
}


@celery_app.task(
    name=SEND_MAIL_TASK,
    autoretry_for=(SMTPException, OSError),
    retry_backoff=True,
    max_retries=MAX_MAIL_RETRY_COUNT,
    acks_late=True,
)
def send_mail(recipient: str, subject: str, body: str) -> None:
    asyncio.run(SmtpMailer(settings).send_mail(Mail(recipient, subject, body)))


@celery_app.task(name=PERIODIC_JOB_TASK)
def run_periodic_job(name: str) -> None:
    asyncio.run(run_job(name, database_settings, services))
