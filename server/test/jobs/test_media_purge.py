import os

import pytest

from app.adapters.media_storage import DiskMediaStorage
from app.jobs.media_purge import purge_unreferenced_media

FILES_PER_PHOTO = 2


@pytest.fixture
def media_storage(tmp_path):
    return DiskMediaStorage(tmp_path)


@pytest.fixture
def purge_media(app, session, clock, tmp_path):
    """Runs the job on files that are `age_days` old, and returns the count of those left."""

    async def purge_media(age_days=8):
        for path in tmp_path.rglob("*.jpg"):
            os.utime(path, (clock.now.timestamp(), clock.now.timestamp()))
        clock.advance_time(days=age_days)
        await purge_unreferenced_media(session, app.state.services)
        return len(list(tmp_path.rglob("*.jpg")))

    return purge_media


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, FILES_PER_PHOTO), (8, 0)])
async def test_deleted_photo_is_purged_after_the_grace_period(
    purge_media, technician_client, work_order, age_days, expected_count
):
    photo = (await technician_client.upload_photo(work_order)).json()
    await technician_client.delete(f"/photos/{photo['id']}")

    assert await purge_media(age_days) == expected_count


async def test_file_shared_with_another_photo_is_kept(purge_media, technician_client, work_order):
    photo = (await technician_client.upload_photo(work_order)).json()
    await technician_client.upload_photo(work_order)
    await technician_client.delete(f"/photos/{photo['id']}")

    assert await purge_media() == FILES_PER_PHOTO


async def test_late_photo_is_kept(purge_media, technician_client, work_order, reassign_work_order):
    await reassign_work_order(work_order)
    await technician_client.upload_photo(work_order)

    assert await purge_media() == FILES_PER_PHOTO


async def test_file_outside_a_work_order_directory_is_kept(purge_media, media_storage):
    await media_storage.write_file("backup/photo.jpg", b"content")

    assert await purge_media() == 1
