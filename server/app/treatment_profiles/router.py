from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from app import models
from app.branches.setup_records import create_setup_record, list_setup_records, update_setup_record
from app.dependencies import CoordinatorContext, UserContext
from app.pagination import PageQuery
from app.schemas import Page
from app.treatment_profiles.schemas import (
    TreatmentProfile,
    TreatmentProfileCreate,
    TreatmentProfilePatch,
)

router = APIRouter(prefix="/treatment-profiles", tags=["treatment profiles"])


@router.get("")
async def list_treatment_profiles(
    query: Annotated[PageQuery, Query()], context: UserContext
) -> Page[TreatmentProfile]:
    page = await list_setup_records(context, models.TreatmentProfile, query=query)
    return Page[TreatmentProfile].model_validate(page)


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_treatment_profile(
    body: TreatmentProfileCreate, context: CoordinatorContext
) -> TreatmentProfile:
    profile = await create_setup_record(context, models.TreatmentProfile, body=body)
    await context.session.commit()
    return TreatmentProfile.model_validate(profile)


@router.patch("/{record_id}")
async def update_treatment_profile(
    record_id: UUID, body: TreatmentProfilePatch, context: CoordinatorContext
) -> TreatmentProfile:
    profile = await update_setup_record(
        context, models.TreatmentProfile, record_id=record_id, patch=body
    )
    await context.session.commit()
    return TreatmentProfile.model_validate(profile)
