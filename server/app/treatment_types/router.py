from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from app import models
from app.branches.setup_records import create_setup_record, list_setup_records, update_setup_record
from app.dependencies import CoordinatorContext, UserContext
from app.pagination import PageQuery
from app.schemas import Page
from app.treatment_types.schemas import TreatmentType, TreatmentTypeCreate, TreatmentTypePatch

router = APIRouter(prefix="/treatment-types", tags=["treatment types"])


@router.get("")
async def list_treatment_types(
    query: Annotated[PageQuery, Query()], context: UserContext
) -> Page[TreatmentType]:
    page = await list_setup_records(context, models.TreatmentType, query=query)
    return Page[TreatmentType].model_validate(page)


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_treatment_type(
    body: TreatmentTypeCreate, context: CoordinatorContext
) -> TreatmentType:
    treatment_type = await create_setup_record(context, models.TreatmentType, body=body)
    await context.session.commit()
    return TreatmentType.model_validate(treatment_type)


@router.patch("/{record_id}")
async def update_treatment_type(
    record_id: UUID, body: TreatmentTypePatch, context: CoordinatorContext
) -> TreatmentType:
    treatment_type = await update_setup_record(
        context, models.TreatmentType, record_id=record_id, patch=body
    )
    await context.session.commit()
    return TreatmentType.model_validate(treatment_type)
