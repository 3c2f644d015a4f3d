from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from app.deletion_requests import service
from app.deletion_requests.schemas import DeletionRequest, DeletionRequestQuery
from app.dependencies import CoordinatorContext, SecretKey, UserContext
from app.schemas import Page

router = APIRouter(prefix="/deletion-requests", tags=["deletion requests"])


@router.get("")
async def list_deletion_requests(
    query: Annotated[DeletionRequestQuery, Query()], context: UserContext
) -> Page[DeletionRequest]:
    return await service.list_requests(context, query=query)


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_deletion_request(context: UserContext) -> DeletionRequest:
    request = await service.create_request(context)
    await context.session.commit()
    return request


@router.post("/{record_id}/complete")
async def complete_deletion_request(
    record_id: UUID, context: CoordinatorContext, secret_key: SecretKey
) -> DeletionRequest:
    """Erase the user's personal data and mark the request done."""
    request = await service.complete_request(context, request_id=record_id, secret_key=secret_key)
    await context.session.commit()
    return request
