"""Every mutation that /sync/push accepts."""

from typing import Annotated

from pydantic import Field

from app.licenses.mutations import LicenseMutation
from app.photos.mutations import PhotoMutation
from app.site_data.mutations import UpdateSiteData
from app.supervision.mutations import SupervisionMutation
from app.work_orders.mutations import WorkOrderMutation

PushMutation = Annotated[
    LicenseMutation | PhotoMutation | SupervisionMutation | UpdateSiteData | WorkOrderMutation,
    Field(discriminator="type"),
]
