from app.models import WorkOrder


def clear_problem(work_order: WorkOrder) -> None:
    work_order.problem_reason = None
    work_order.problem_reported_at = None
