import asyncio
from dataclasses import asdict
from typing import Protocol

from celery import Celery

from app.adapters.mailer import Mail

SEND_MAIL_TASK = "send_mail"


class JobQueue(Protocol):
    async def enqueue_mail(self, mail: Mail) -> None: ...


def create_celery_app(redis_url: str) -> Celery:
    return Celery("pestmark", broker=redis_url)


class CeleryJobQueue:
    def __init__(self, redis_url: str) -> None:
        self.celery_app = create_celery_app(redis_url)

    async def enqueue_mail(self, mail: Mail) -> None:
        # kwargsrepr keeps sign-in codes and addresses out of the worker's log.
        await asyncio.to_thread(
            self.celery_app.send_task, SEND_MAIL_TASK, kwargs=asdict(mail), kwargsrepr="<redacted>"
        )
