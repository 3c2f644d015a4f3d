import logging
from hashlib import sha256
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select

from app.adapters.media_storage import MediaStorage
from app.context import RequestContext
from app.cpu_pool import run_in_cpu_pool
from app.errors import NotFoundError, UnavailableError
from app.models import Photo, Tombstone, WorkOrder
from app.photos.images import process_image
from app.photos.schemas import PhotoCreate, StoredPhoto
from app.work_orders.visibility import (
    build_known_condition,
    get_known_work_order,
    get_visible_work_order,
)

logger = logging.getLogger(__name__)


def get_thumbnail_key(storage_key: str) -> str:
    return storage_key.removesuffix(".jpg") + ".thumbnail.jpg"


def get_storage_key(file_key: str) -> str:
    """Return the storage key of the photo that has `file_key` as its content or thumbnail."""
    return file_key.replace(".thumbnail.jpg", ".jpg")


async def store_upload(
    context: RequestContext, *, body: PhotoCreate, file: BinaryIO, media_storage: MediaStorage
) -> StoredPhoto:
    """Write the upload's files. They precede the row, so that no row lacks its files."""
    # A former assignee's upload is stored too: it becomes a late field record.
    await get_known_work_order(context, work_order_id=body.work_order_id)
    await context.session.close()

    # Read in the pool, so that waiting uploads stay in their temporary files.
    image = await run_in_cpu_pool(lambda: process_image(file.read()))

    # The key depends on the content, so a repeated upload cannot replace a different image.
    storage_key = f"{body.work_order_id}/{sha256(image.content).hexdigest()}.jpg"
    try:
        await media_storage.write_file(storage_key, image.content)
        await media_storage.write_file(get_thumbnail_key(storage_key), image.thumbnail)
    except OSError as error:
        logger.error("Media storage refused storage_key=%s: %s", storage_key, error)
        message = f"Media storage refused the write: {error.strerror}"
        raise UnavailableError(message, code="media_storage_unavailable") from error
    return StoredPhoto(
        id=body.id,
        caption=body.caption,
        taken_at=body.taken_at,
        storage_key=storage_key,
        width=image.width,
        height=image.height,
    )


async def find_known_photo(context: RequestContext, *, photo_id: UUID) -> Photo | None:
    photos = await context.session.scalars(
        select(Photo)
        .join(WorkOrder)
        .where(Photo.id == photo_id, build_known_condition(context.caller))
    )
    return photos.one_or_none()


async def get_visible_photo(context: RequestContext, *, photo_id: UUID) -> Photo:
    photo = await find_known_photo(context, photo_id=photo_id)
    if photo is None:
        raise NotFoundError(f"No photo with id={photo_id}")
    await get_visible_work_order(context, work_order_id=photo.work_order_id)
    return photo


async def get_work_order_id(context: RequestContext, *, photo_id: UUID) -> UUID:
    """Return the work order of an existing or deleted photo."""
    photo = await find_known_photo(context, photo_id=photo_id)
    if photo is not None:
        return photo.work_order_id
    work_order_id = await context.session.scalar(
        select(Tombstone.work_order_id)
        .join(WorkOrder)
        .where(Tombstone.record_id == photo_id, build_known_condition(context.caller))
    )
    if work_order_id is None:
        raise NotFoundError(f"No photo with id={photo_id}")
    return work_order_id
