from datetime import datetime

from app.models import TreatmentRun, TreatmentRunState

STATE_RANKS = {
    TreatmentRunState.SENT: 0,
    TreatmentRunState.RUNNING: 1,
    TreatmentRunState.FINISHED: 2,
    TreatmentRunState.ERROR: 2,
}


def is_run_open(run: TreatmentRun) -> bool:
    return run.state in (TreatmentRunState.SENT, TreatmentRunState.RUNNING)


def update_end_time(run: TreatmentRun, *, default: datetime) -> None:
    """Give an ended run an `ended_at` that does not precede its `started_at`."""
    if not is_run_open(run):
        run.ended_at = max(run.ended_at or default, run.started_at)
