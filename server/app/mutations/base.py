"""The base classes of mutations. Each domain defines its own in `<domain>/mutations.py`."""

from abc import abstractmethod
from datetime import datetime
from uuid import UUID

from pydantic import ConfigDict, Field

from app.context import RequestContext
from app.models import WorkOrder
from app.schemas import ApiModel, Instant, RequestModel


class EmptyPayload(RequestModel):
    """The payload of a command or a delete."""


class Mutation(ApiModel):
    """One immutable edit.

    `apply` must raise any ApiError before it changes a row. The mutations of a batch share one
    transaction without savepoints, so a rejected mutation is not rolled back.
    """

    model_config = ConfigDict(extra="forbid", from_attributes=False)

    mutation_id: UUID
    type: str
    work_order_id: UUID | None = None
    record_id: UUID | None = None
    edited_at: Instant
    payload: RequestModel | None = Field(default_factory=EmptyPayload)

    def get_history_work_order_id(self) -> UUID | None:
        """Return the work order in whose history the mutation is logged."""
        return self.work_order_id

    def get_effective_time(self, now: datetime) -> datetime:
        """Return when the edit was made. A phone's clock can be ahead, so `now` is the limit."""
        return min(self.edited_at, now)

    def get_event_time(self, reported_at: datetime | None, now: datetime) -> datetime:
        """Return when a recorded event happened. The edit's time is the default and the limit."""
        effective_time = self.get_effective_time(now)
        return min(reported_at or effective_time, effective_time)


class BranchMutation(Mutation):
    """A mutation with no existing work order. It runs under the branch's row lock."""

    def get_history_work_order_id(self) -> UUID | None:
        # No rule checks the caller's access to a branch mutation's work_order_id.
        return None

    @abstractmethod
    async def apply(self, context: RequestContext) -> set[UUID]:
        """Apply the mutation and return the ids of the technicians that it concerns."""


class OrderMutation(Mutation):
    """A mutation of one work order. It runs under that work order's row lock."""

    work_order_id: UUID

    @abstractmethod
    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        """Apply the mutation to `work_order`, whose records are all loaded."""


class FieldMutation(OrderMutation):
    """Field work, by the assignee or a coordinator. It is retained if it arrives too late."""


class CoordinatorMutation(OrderMutation):
    """Administration of a work order, by a coordinator."""
