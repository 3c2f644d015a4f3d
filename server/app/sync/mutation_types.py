"""Every mutation that /sync/push accepts."""

from typing import Annotated

from pydantic import Field, TypeAdapter

from app.clearance.mutations import ClearanceMutation
from app.devices.mutations import DeviceMutation
from app.licenses.mutations import LicenseMutation
from app.pest_entries.mutations import PestEntryMutation
from app.photos.mutations import PhotoMutation
from app.plans.mutations import UpdatePlan
from app.points.mutations import PointMutation
from app.product_applications.mutations import ProductApplicationMutation
from app.readings.mutations import ReadingMutation
from app.site_data.mutations import UpdateSiteData
from app.supervision.mutations import SupervisionMutation
from app.treatment_runs.mutations import TreatmentRunMutation
from app.work_orders.mutations import WorkOrderMutation

PushMutation = Annotated[
    ClearanceMutation
    | DeviceMutation
    | LicenseMutation
    | PestEntryMutation
    | PhotoMutation
    | PointMutation
    | ProductApplicationMutation
    | ReadingMutation
    | SupervisionMutation
    | TreatmentRunMutation
    | UpdatePlan
    | UpdateSiteData
    | WorkOrderMutation,
    Field(discriminator="type"),
]

mutation_adapter: TypeAdapter[PushMutation] = TypeAdapter(PushMutation)
