import json
from dataclasses import dataclass
from string import Template

from test.support.builders import build_image, build_mutation, generate_id


@dataclass(frozen=True)
class Route:
    """A valid request. A `$name` in it stands for that entry of `record_ids`; `$new` is a new id.

    `fields` is the query of a GET, the form of an upload, and otherwise the JSON body.
    """

    method: str
    path: str
    fields: dict | None = None
    mutation_type: str | None = None

    def __str__(self):
        return f"{self.method} {self.path}"

    def build_fields(self, record_ids):
        template = Template(json.dumps(self.fields or {}))
        return json.loads(template.substitute(record_ids, new=generate_id()))

    async def send_request(self, client, record_ids, fields=None):
        path = Template(self.path).substitute(record_ids)
        fields = self.build_fields(record_ids) if fields is None else fields
        if self.method == "GET":
            return await client.get(path, params=fields)
        if path == "/photos":
            return await client.post(path, data=fields, files={"file": build_image()})
        # json.dumps, unlike the client's encoder, lets NaN and unpaired surrogates through.
        headers = {"Content-Type": "application/json"}
        return await client.request(self.method, path, content=json.dumps(fields), headers=headers)

    def build_mutation(self, record_ids):
        names = [name for name in Template(self.path).get_identifiers() if name != "order"]
        return build_mutation(
            self.mutation_type,
            {"id": record_ids["order"]},
            record_id=record_ids[names[0]] if names else None,
            payload=self.build_fields(record_ids),
        )
