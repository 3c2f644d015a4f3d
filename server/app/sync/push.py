import logging
from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from pydantic import ValidationError

from app.context import RequestContext
from app.errors import ApiError, InternalError
from app.mutations.base import BranchMutation, OrderMutation
from app.mutations.executor import commit_branch_mutations, commit_order_mutations
from app.mutations.schemas import MutationResult
from app.schemas import ApiModel, ErrorBody
from app.sync.mutation_types import mutation_adapter
from app.validation_errors import convert_validation_errors

logger = logging.getLogger(__name__)


class IdentifiedEntry(ApiModel):
    mutation_id: UUID


async def push_mutations(
    context: RequestContext, *, entries: Sequence[object]
) -> list[MutationResult]:
    """Validate entry by entry and commit work order by work order. Return a result per entry."""
    results: dict[int, MutationResult] = {}
    branch_batch: dict[int, BranchMutation] = {}
    order_batches: dict[UUID, dict[int, OrderMutation]] = defaultdict(dict)
    for index, entry in enumerate(entries):
        try:
            mutation = mutation_adapter.validate_python(entry)
        except ValidationError as error:
            results[index] = build_invalid_entry_result(entry, error)
            continue
        if isinstance(mutation, BranchMutation):
            branch_batch[index] = mutation
        else:
            order_batches[mutation.work_order_id][index] = mutation

    # First, and a failure here fails the request: later entries can reference these records.
    if branch_batch:
        batch_results = await commit_branch_mutations(context, list(branch_batch.values()))
        results.update(zip(branch_batch, batch_results, strict=True))
    for order_batch in order_batches.values():
        batch_results = await commit_order_batch(context, list(order_batch.values()))
        results.update(zip(order_batch, batch_results, strict=True))
    return [results[index] for index in range(len(entries))]


async def commit_order_batch(
    context: RequestContext, mutations: list[OrderMutation]
) -> list[MutationResult]:
    try:
        return await commit_order_mutations(context, mutations)
    except ApiError as error:
        batch_error = error
    except Exception:
        # The failure of one work order must not block the others in the push.
        logger.exception("Push failed for work_order_id=%s", mutations[0].work_order_id)
        batch_error = InternalError("The work order's mutations were not applied. Retry them.")
    await context.session.rollback()
    return [build_error_result(mutation.mutation_id, batch_error) for mutation in mutations]


def build_error_result(mutation_id: UUID | None, error: ApiError) -> MutationResult:
    return MutationResult(
        mutation_id=mutation_id,
        status_code=error.status_code,
        error=ErrorBody.model_validate(error),
    )


def build_invalid_entry_result(entry: object, error: ValidationError) -> MutationResult:
    # The first part of each location is the mutation type that selected the schema.
    errors = [{**details, "loc": details["loc"][1:]} for details in error.errors()]
    return build_error_result(find_mutation_id(entry), convert_validation_errors(errors))


def find_mutation_id(entry: object) -> UUID | None:
    try:
        return IdentifiedEntry.model_validate(entry).mutation_id
    except ValidationError:
        return None
