from uuid import UUID

from fastapi import APIRouter, status

from app.mutations.rest import WriteRequest
from app.mutations.schemas import MutationReceipt
from app.treatment_runs.mutations import CreateTreatmentRun, UpdateTreatmentRun
from app.treatment_runs.schemas import TreatmentRunCreate, TreatmentRunPatch

router = APIRouter(prefix="/work-orders/{work_order_id}/treatment-runs", tags=["treatment runs"])


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_treatment_run(
    work_order_id: UUID, body: TreatmentRunCreate, request: WriteRequest
) -> MutationReceipt:
    return await request.commit_mutation(
        CreateTreatmentRun, work_order_id=work_order_id, record_id=body.id, payload=body
    )


@router.patch("/{record_id}")
async def update_treatment_run(
    work_order_id: UUID, record_id: UUID, body: TreatmentRunPatch, request: WriteRequest
) -> MutationReceipt:
    return await request.commit_mutation(
        UpdateTreatmentRun, work_order_id=work_order_id, record_id=record_id, payload=body
    )
