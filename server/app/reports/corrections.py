"""Reads the edits that followed a work order's completion from the mutation log."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from app.context import RequestContext
from app.history.service import select_applied_entries, select_completion_sequence
from app.models import MutationLogEntry, User


@dataclass(frozen=True)
class Correction:
    type: str
    author_name: str
    received_at: datetime
    payload: dict[str, Any]
    # The payload that created the edited or deleted record. Empty for an inherited record.
    create_payload: dict[str, Any]


async def load_corrections(context: RequestContext, *, work_order_id: UUID) -> list[Correction]:
    is_accepted = MutationLogEntry.error.is_(None)
    applied_entries = select_applied_entries(context.caller, work_order_id)
    completion_sequence = select_completion_sequence(context.caller, work_order_id)
    result = await context.session.execute(
        applied_entries.add_columns(User.display_name)
        .join(User)
        .where(is_accepted, MutationLogEntry.sequence > completion_sequence.scalar_subquery())
        .order_by(MutationLogEntry.sequence)
    )
    rows = result.all()

    record_ids = {str(entry.record_id) for entry, _ in rows if entry.record_id}
    create_entries = await context.session.scalars(
        applied_entries.where(MutationLogEntry.payload["id"].as_string().in_(record_ids))
    )
    create_payloads = {UUID(entry.payload["id"]): entry.payload for entry in create_entries}
    return [
        Correction(
            type=entry.type,
            author_name=author_name,
            received_at=entry.received_at,
            payload=entry.payload,
            create_payload=create_payloads.get(entry.record_id, {}),
        )
        for entry, author_name in rows
    ]
