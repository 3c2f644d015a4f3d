pytest_plugins = [
    "test.fixtures.application",
    "test.fixtures.users",
    "test.fixtures.work_orders",
]
