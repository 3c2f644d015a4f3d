import asyncio
import logging
from dataclasses import dataclass
from uuid import UUID

from app.adapters.media_storage import MediaStorage
from app.context import RequestContext
from app.cpu_pool import run_in_cpu_pool
from app.models import Photo
from app.reports.data import ReportData, load_report_data
from app.reports.document import render_report
from app.reports.images import reduce_photo
from app.reports.sections.photos import calculate_print_size

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Report:
    file_name: str
    content: bytes


async def create_report(
    context: RequestContext, *, work_order_id: UUID, media_storage: MediaStorage
) -> Report:
    data = await load_report_data(context, work_order_id=work_order_id)
    await context.session.close()

    await asyncio.gather(
        *(add_photo_content(data, photo, media_storage) for photo in data.work_order.photos)
    )
    content = await run_in_cpu_pool(render_report, data)
    return Report(file_name=f"service-report-{data.work_order.code}.pdf", content=content)


async def add_photo_content(data: ReportData, photo: Photo, media_storage: MediaStorage) -> None:
    try:
        content = await media_storage.read_file(photo.storage_key)
    except FileNotFoundError:
        # The report marks the photo as unavailable: the rest of the record is still needed.
        logger.error("Media storage has no file with storage_key=%s", photo.storage_key)
        return
    data.photo_contents[photo.id] = await run_in_cpu_pool(
        reduce_photo, content, print_size=calculate_print_size(data.work_order, photo)
    )
