from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import Services
from app.late_records.queries import IS_OPEN_LATE_RECORD, IS_PHOTO_UPLOAD
from app.models import MutationLogEntry, Photo
from app.photos.service import get_storage_key

# An upload writes its files before its row, so a new file is briefly unreferenced.
MEDIA_GRACE_PERIOD = timedelta(days=7)


async def purge_unreferenced_media(session: AsyncSession, services: Services) -> None:
    cutoff = services.get_time() - MEDIA_GRACE_PERIOD
    async for keys in services.media_storage.list_key_batches():
        referenced_keys = await load_referenced_keys(
            session, {get_storage_key(key) for key in keys}
        )
        await session.commit()
        for key in keys:
            if get_storage_key(key) not in referenced_keys:
                await services.media_storage.delete_file(key, written_before=cutoff)


async def load_referenced_keys(session: AsyncSession, storage_keys: set[str]) -> set[str]:
    late_storage_key = MutationLogEntry.payload["storageKey"].as_string()
    photo_keys = select(Photo.storage_key).where(Photo.storage_key.in_(storage_keys))
    late_photo_keys = select(late_storage_key).where(
        IS_OPEN_LATE_RECORD, IS_PHOTO_UPLOAD, late_storage_key.in_(storage_keys)
    )
    # One statement: two could both miss a late photo that is added between them.
    return set(await session.scalars(photo_keys.union(late_photo_keys)))
