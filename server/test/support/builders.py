"""Request bodies whose defaults are valid, so that a test states only what it is about."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

from test.support.fakes import START_TIME


def generate_id():
    return str(uuid4())


def build_patch(edited_at=START_TIME, **values):
    return {
        field: {"value": value, "editedAt": edited_at.isoformat()}
        for field, value in values.items()
    }


def build_mutation(type, work_order=None, *, record_id=None, payload=None, edited_at=START_TIME):
    return {
        "mutationId": generate_id(),
        "type": type,
        "workOrderId": work_order["id"] if work_order else None,
        "recordId": record_id,
        "editedAt": edited_at.isoformat(),
        "payload": payload or {},
    }


def build_image(size=(64, 48), format="JPEG", color="olive", **save_options):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, format, **save_options)
    return output.getvalue()
