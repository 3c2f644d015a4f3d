from dataclasses import replace
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response
from fastapi.responses import StreamingResponse
from sqlalchemy.ext.asyncio import AsyncSession

from app.dependencies import CoordinatorContext, open_session
from app.downloads import build_download_headers
from app.exports.schemas import ExportQuery, ExportType
from app.exports.service import stream_export

router = APIRouter(prefix="/exports", tags=["exports"])

# The context's own session closes before the response. This one closes when the stream ends.
StreamSession = Annotated[AsyncSession, Depends(open_session, scope="request")]


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


@router.get("/{export_type}", response_class=CsvResponse)
async def get_export(
    export_type: ExportType,
    query: Annotated[ExportQuery, Query()],
    context: CoordinatorContext,
    session: StreamSession,
) -> Response:
    """Orders are selected by their scheduled time, and other records by their own time."""
    return CsvResponse(
        stream_export(replace(context, session=session), export_type=export_type, query=query),
        headers=build_download_headers(f"{export_type}-{query.from_date}-to-{query.to_date}.csv"),
    )
