import asyncio
import logging
from concurrent.futures import ThreadPoolExecutor
from dataclasses import asdict
from typing import Protocol

from celery import Celery

from app.adapters.mailer import Mail

SEND_MAIL_TASK = "send_mail"
BROKER_TIMEOUT_SECONDS = 5
PUBLISHER_THREAD_COUNT = 4

logger = logging.getLogger(__name__)


class JobQueue(Protocol):
    async def enqueue_mail(self, mail: Mail) -> None: ...


async def enqueue_mail_or_log(job_queue: JobQueue, mail: Mail) -> None:
    """For background tasks, where an exception makes uvicorn close a connection that is reused."""
    try:
        await job_queue.enqueue_mail(mail)
    except Exception as error:
        logger.error("Mail was not queued: %r", error)


def create_celery_app(redis_url: str) -> Celery:
    celery_app = Celery("pestmark", broker=redis_url)
    celery_app.conf.broker_transport_options = {
        "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        "socket_timeout": BROKER_TIMEOUT_SECONDS,
    }
    return celery_app


class CeleryJobQueue:
    def __init__(self, redis_url: str) -> None:
        self.celery_app = create_celery_app(redis_url)
        # Media storage uses the default executor, which an unresponsive broker would exhaust.
        self.executor = ThreadPoolExecutor(PUBLISHER_THREAD_COUNT, thread_name_prefix="broker")

    async def enqueue_mail(self, mail: Mail) -> None:
        await asyncio.get_running_loop().run_in_executor(self.executor, self.publish_mail, mail)

    def publish_mail(self, mail: Mail) -> None:
        # kwargsrepr keeps sign-in codes and addresses out of the worker's log.
        self.celery_app.send_task(SEND_MAIL_TASK, kwargs=asdict(mail), kwargsrepr="<redacted>")
