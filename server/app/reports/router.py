from uuid import UUID

from fastapi import APIRouter, Response

from app.dependencies import AppServices, UserContext
from app.downloads import build_download_headers
from app.reports.service import create_report

router = APIRouter(prefix="/work-orders/{work_order_id}", tags=["reports"])


class PdfResponse(Response):
    media_type = "application/pdf"


@router.get("/report", response_class=PdfResponse)
async def get_report(work_order_id: UUID, context: UserContext, services: AppServices) -> Response:
    """Return the service report. An order that is not completed or may be under gas gets 409."""
    report = await create_report(
        context, work_order_id=work_order_id, media_storage=services.media_storage
    )
    return PdfResponse(report.content, headers=build_download_headers(report.file_name))
