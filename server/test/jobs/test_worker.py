import asyncio
import runpy

from app.jobs.schedule import JOBS


async def test_worker_runs_every_scheduled_job(database_url, tmp_path, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path))
    monkeypatch.setenv("REDIS_URL", "memory://")
    monkeypatch.setenv("MAIL_SENDER", "pestmark@example.com")
    monkeypatch.setenv("SMTP_HOST", "")
    celery_app = runpy.run_module("app.worker")["celery_app"]

    states = {}
    for name, entry in celery_app.conf.beat_schedule.items():
        result = await asyncio.to_thread(celery_app.tasks[entry["task"]].apply, entry["args"])
        states[name] = result.state

    assert states == dict.fromkeys(JOBS, "SUCCESS")
