from typing import Literal
from uuid import UUID

from app.branches.records import get_referenced_record
from app.context import RequestContext
from app.limits import MAX_TREATMENT_RUN_COUNT
from app.models import Device, TreatmentProfile, TreatmentRun, WorkOrder
from app.mutations.base import FieldMutation
from app.mutations.patches import apply_edits, select_newer_edits
from app.mutations.records import check_record_count, get_record, is_new_record
from app.treatment_runs.schemas import TreatmentRunCreate, TreatmentRunPatch
from app.treatment_runs.state import STATE_RANKS, update_end_time
from app.work_orders.status import check_started


class CreateTreatmentRun(FieldMutation):
    type: Literal["treatmentRun.create"] = "treatmentRun.create"
    payload: TreatmentRunCreate

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        body = self.payload
        if not is_new_record(work_order, work_order.treatment_runs, body.id):
            return
        check_started(work_order)
        await get_referenced_record(context, Device, body.device_id, field="deviceId")
        profile = await get_referenced_record(
            context, TreatmentProfile, body.profile_id, field="profileId"
        )
        check_record_count(
            work_order.treatment_runs,
            max_count=MAX_TREATMENT_RUN_COUNT,
            code="too_many_treatment_runs",
        )
        run = TreatmentRun(
            **body.model_dump(by_alias=False, exclude={"profile_name", "params", "started_at"}),
            profile_name=body.profile_name or profile.name,
            params=body.params.model_dump() if body.params else profile.params,
            started_at=self.get_event_time(body.started_at, context.now),
            created_by=context.caller.user_id,
        )
        update_end_time(run, default=self.get_effective_time(context.now))
        work_order.treatment_runs.append(run)


class UpdateTreatmentRun(FieldMutation):
    """The state only advances, whatever the timestamps. A patch to an earlier one has no effect."""

    type: Literal["treatmentRun.update"] = "treatmentRun.update"
    record_id: UUID
    payload: TreatmentRunPatch

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        run = get_record(work_order, work_order.treatment_runs, self.record_id)
        state = self.payload.state.value if self.payload.state else run.state
        if STATE_RANKS[state] < STATE_RANKS[run.state]:
            return
        edits = select_newer_edits(run, self.payload)
        if STATE_RANKS[state] > STATE_RANKS[run.state]:
            run.state = state
        apply_edits(run, edits, now=context.now)
        update_end_time(run, default=self.get_effective_time(context.now))


TreatmentRunMutation = CreateTreatmentRun | UpdateTreatmentRun
