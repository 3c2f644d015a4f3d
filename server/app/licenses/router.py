from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from app.dependencies import UserContext
from app.licenses import service
from app.licenses.mutations import CreateLicense, UpdateLicense
from app.licenses.schemas import License, LicenseCreate, LicensePatch
from app.mutations.rest import WriteRequest
from app.mutations.schemas import MutationReceipt
from app.pagination import PageQuery
from app.schemas import Page

router = APIRouter(prefix="/licenses", tags=["licenses"])


@router.get("")
async def list_licenses(
    query: Annotated[PageQuery, Query()], context: UserContext
) -> Page[License]:
    return await service.list_licenses(context, query=query)


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_license(body: LicenseCreate, request: WriteRequest) -> MutationReceipt:
    return await request.commit_mutation(CreateLicense, record_id=body.id, payload=body)


@router.patch("/{record_id}")
async def update_license(
    record_id: UUID, body: LicensePatch, request: WriteRequest
) -> MutationReceipt:
    return await request.commit_mutation(UpdateLicense, record_id=record_id, payload=body)
