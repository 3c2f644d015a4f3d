pytest_plugins = [
    "test.fixtures.application",
    "test.fixtures.field_records",
    "test.fixtures.processes",
    "test.fixtures.series",
    "test.fixtures.users",
    "test.fixtures.work_orders",
]
