"""Reads the operations of the committed OpenAPI file."""

import json
import re
from dataclasses import dataclass
from pathlib import Path

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
SCHEMA_REFERENCE = re.compile(r"#/components/schemas/(\w+)")
RUN_ID_FIELD = re.compile(r'"\w*run_?ids?"', re.IGNORECASE)
RUN_SCHEMA_NAMES = {"RunSummary", "RunDetail", "NextGroupRun", "NotificationSummary"}


def collect_schemas(definition):
    """Return every schema that definition refers to, directly or indirectly, by name."""
    schemas = {}
    pending_names = SCHEMA_REFERENCE.findall(json.dumps(definition))
    while pending_names:
        name = pending_names.pop()
        if name not in schemas:
            schemas[name] = DOCUMENT["components"]["schemas"][name]
            pending_names += SCHEMA_REFERENCE.findall(json.dumps(schemas[name]))
    return schemas


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    @property
    def path_parameter_names(self):
        return set(re.findall(r"{(\w+)}", self.path))

    @property
    def takes_run_id(self):
        inputs = [self.definition.get("parameters"), self.definition.get("requestBody")]
        return RUN_ID_FIELD.search(json.dumps([inputs, collect_schemas(inputs)])) is not None

    @property
    def returns_run(self):
        schemas = collect_schemas(self.definition["responses"])
        return bool(RUN_SCHEMA_NAMES & schemas.keys() or RUN_ID_FIELD.search(json.dumps(schemas)))


OPERATIONS = {
    definition["operationId"]: Operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}
