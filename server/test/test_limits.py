from app import limits
from test.support.shared_cases import load_shared_fixture


def test_limits_equal_the_values_shared_with_the_app():
    shared_limits = load_shared_fixture("limits.json")

    assert {name: getattr(limits, name) for name in shared_limits} == shared_limits
