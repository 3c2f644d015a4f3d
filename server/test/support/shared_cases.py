"""Reads the JSON cases that the app's tests run too."""

import json

from pydantic.alias_generators import to_camel
from sqlalchemy import inspect

from dev.settings import SERVER_DIRECTORY

FIXTURE_DIRECTORY = SERVER_DIRECTORY.parent / "test" / "fixtures"


def load_shared_fixture(file_name):
    return json.loads((FIXTURE_DIRECTORY / file_name).read_text("utf-8"))


def build_model(model, fields):
    """Return an unsaved `model`, with its related records, from camelCase `fields`."""
    attribute_names = {to_camel(item.key): item.key for item in inspect(model).attrs}
    values = {attribute_names[name]: value for name, value in fields.items()}
    for name, relationship in inspect(model).relationships.items():
        related_model = relationship.mapper.class_
        if relationship.uselist:
            values[name] = [build_model(related_model, item) for item in values.get(name, [])]
        elif values.get(name):
            values[name] = build_model(related_model, values[name])
    return model(**values)
