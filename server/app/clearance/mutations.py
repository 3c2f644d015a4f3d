from typing import Literal

from app.clearance.service import issue_clearance, start_aeration
from app.context import RequestContext
from app.models import WorkOrder
from app.mutations.base import FieldMutation


class StartAeration(FieldMutation):
    type: Literal["aeration.start"] = "aeration.start"

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        start_aeration(work_order=work_order, started_at=self.get_effective_time(context.now))


class IssueClearance(FieldMutation):
    type: Literal["clearance.issue"] = "clearance.issue"

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        issued_at = self.get_effective_time(context.now)
        issue_clearance(context.caller, work_order=work_order, issued_at=issued_at)


ClearanceMutation = StartAeration | IssueClearance
