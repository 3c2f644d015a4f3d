"""Turns a REST write into a mutation, and its result into a response."""

from typing import Annotated, Any
from uuid import UUID, uuid4

from fastapi import Depends, Header

from app.context import RequestContext
from app.dependencies import UserContext
from app.errors import ApiError
from app.mutations.base import BranchMutation, OrderMutation
from app.mutations.executor import (
    commit_single_mutation,
)
from app.mutations.patches import Patch
from app.mutations.schemas import MutationReceipt
from app.schemas import ErrorBody, Instant, RequestModel


class RejectedMutationError(ApiError):
    def __init__(self, status_code: int, body: ErrorBody) -> None:
        super().__init__(body.message, code=body.code, details=body.details)
        self.status_code = status_code


class MutationRequest:
    def __init__(
        self, context: RequestContext, mutation_id: UUID, edited_at: Instant | None
    ) -> None:
        self.context = context
        self.mutation_id = mutation_id
        self.edited_at = edited_at

    async def commit_mutation(
        self,
        mutation_class: type[BranchMutation | OrderMutation],
        *,
        work_order_id: UUID | None = None,
        record_id: UUID | None = None,
        payload: RequestModel | None = None,
    ) -> MutationReceipt:
        fields: dict[str, Any] = {
            "mutation_id": self.mutation_id,
            "work_order_id": work_order_id,
            "record_id": record_id,
            "edited_at": self.edited_at or self.infer_edit_time(payload),
            "payload": payload,
        }
        mutation = mutation_class.model_validate(fields)
        result = await commit_single_mutation(self.context, mutation)
        if result.error:
            raise RejectedMutationError(result.status_code, result.error)
        return MutationReceipt(mutation_id=self.mutation_id, id=record_id or work_order_id)

    def infer_edit_time(self, payload: RequestModel | None) -> Instant:
        """Without X-Edited-At, a patch dates from its newest field and anything else from now."""
        edits = [edit for _, edit in payload if edit] if isinstance(payload, Patch) else []
        return max((edit.edited_at for edit in edits), default=self.context.now)


async def get_mutation_request(
    context: UserContext,
    mutation_id: Annotated[UUID | None, Header(alias="Idempotency-Key")] = None,
    edited_at: Annotated[Instant | None, Header(alias="X-Edited-At")] = None,
) -> MutationRequest:
    return MutationRequest(context, mutation_id or uuid4(), edited_at)


WriteRequest = Annotated[MutationRequest, Depends(get_mutation_request)]
