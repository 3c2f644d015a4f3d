from typing import Literal

from app.context import RequestContext
from app.models import WorkOrder
from app.mutations.base import FieldMutation
from app.mutations.patches import apply_patch
from app.site_data.schemas import SiteDataPatch


class UpdateSiteData(FieldMutation):
    type: Literal["siteData.update"] = "siteData.update"
    payload: SiteDataPatch

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        apply_patch(work_order.site_data, self.payload, now=context.now)
