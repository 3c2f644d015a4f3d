"""The Celery application: `celery --app app.worker worker`."""

import asyncio

from aiosmtplib import SMTPException

from app.adapters.job_queue import SEND_MAIL_TASK, create_celery_app
from app.adapters.mailer import Mail, SmtpMailer
from app.settings import AdapterSettings

MAX_MAIL_RETRY_COUNT = 8

settings = AdapterSettings()
celery_app = create_celery_app(settings.redis_url)


@celery_app.task(
    name=SEND_MAIL_TASK,
    autoretry_for=(SMTPException, OSError),
    retry_backoff=True,
    max_retries=MAX_MAIL_RETRY_COUNT,
    acks_late=True,
)
def send_mail(recipient: str, subject: str, body: str) -> None:
    asyncio.run(SmtpMailer(settings).send_mail(Mail(recipient, subject, body)))
