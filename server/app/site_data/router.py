from uuid import UUID

from fastapi import APIRouter

from app.mutations.rest import WriteRequest
from app.mutations.schemas import MutationReceipt
from app.site_data.mutations import UpdateSiteData
from app.site_data.schemas import SiteDataPatch

router = APIRouter(tags=["site data"])


@router.patch("/work-orders/{work_order_id}/site-data")
async def update_site_data(
    work_order_id: UUID, body: SiteDataPatch, request: WriteRequest
) -> MutationReceipt:
    return await request.commit_mutation(UpdateSiteData, work_order_id=work_order_id, payload=body)
