import pytest

from app.models import WorkOrder
from app.work_orders.completion import list_missing_requirements
from test.support.shared_cases import build_model, load_shared_fixture

FIXTURE = load_shared_fixture("completionCases.json")


@pytest.mark.parametrize("case", FIXTURE["cases"], ids=lambda case: case["name"])
def test_missing_requirements_match_the_shared_case(case):
    fields = FIXTURE["defaultWorkOrder"] | case["workOrder"]
    work_order = build_model(WorkOrder, {**fields, "treatmentType": case["treatmentType"]})

    assert list_missing_requirements(work_order) == case["expectedMissing"]
