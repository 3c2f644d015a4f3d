import re

from app.main import create_api

DOCUMENT = create_api().openapi()
SCHEMAS = DOCUMENT["components"]["schemas"]


def build_operation_key(method, path):
    """Return a key that does not depend on how `path` spells its parameters."""
    return method.upper(), re.sub(r"\{\w+\}|\$\w+", "{}", path)


OPERATIONS = {
    build_operation_key(method, path): operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def list_field_names(route):
    """Return the query parameters of a GET, or else the top-level fields of the body."""
    operation = OPERATIONS[build_operation_key(route.method, route.path)]
    if route.method == "GET":
        return [item["name"] for item in operation.get("parameters", []) if item["in"] == "query"]
    if "requestBody" not in operation:
        return []
    [content] = operation["requestBody"]["content"].values()
    return list(SCHEMAS[content["schema"]["$ref"].rpartition("/")[2]]["properties"])
