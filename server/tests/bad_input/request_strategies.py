"""Hypothesis strategies for valid requests to the operations of the OpenAPI file."""

import json
from datetime import timedelta
from functools import cache
from urllib.parse import quote, urlencode

from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from pacefolk.core.clock import get_current_time
from tests.factories.towns import GOTHENBURG
from tests.groups.openapi_operations import DOCUMENT

# No schema describes their valid values, so only malformed inputs contain them.
OPAQUE_PARAMETER_NAMES = {"cursor", "x-position"}


def resolve_schema(schema):
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


def build_input_schema(operation):
    """Return the schema of {"path": ..., "query": ..., "header": ..., "body": ...}."""
    schemas = {name: {"properties": {}, "required": []} for name in ("path", "query", "header")}
    for parameter in operation.definition.get("parameters", []):
        schema = schemas[parameter["in"]]
        schema["properties"][parameter["name"]] = parameter["schema"]
        if parameter["required"]:
            schema["required"].append(parameter["name"])
    if request_body := operation.definition.get("requestBody"):
        [media_type] = request_body["content"].values()
        schemas["body"] = media_type["schema"]
    return {"properties": schemas, "required": list(schemas)}


def find_existing_ids(name, ids_by_kind):
    """Return the ids of the kinds that name mentions (groupId: group), or else all ids."""
    kinds = [kind for kind in ids_by_kind if kind in name.lower()]
    return [row_id for kind in kinds or ids_by_kind for row_id in ids_by_kind[kind]]


@cache
def build_scalar_strategy(schema_json):
    return from_schema(json.loads(schema_json))


def build_object_strategy(schema, ids_by_kind):
    strategies = {
        name: build_strategy(name, property_schema, ids_by_kind)
        for name, property_schema in schema["properties"].items()
        if name not in OPAQUE_PARAMETER_NAMES
    }
    required_strategies = {name: strategies.pop(name) for name in schema.get("required", [])}
    return st.fixed_dictionaries(required_strategies, optional=strategies)


def build_strategy(name, schema, ids_by_kind):
    """Follow schema, with ids, addresses and times that the service's rules can accept."""
    schema = resolve_schema(schema)
    match schema:
        case {"anyOf": options}:
            return st.one_of([build_strategy(name, option, ids_by_kind) for option in options])
        case {"properties": _}:
            return build_object_strategy(schema, ids_by_kind)
        case {"items": item_schema}:
            min_size = schema.get("minItems", 0)
            max_size = min(min_size + 3, schema.get("maxItems", min_size + 3))
            item_strategy = build_strategy(name, item_schema, ids_by_kind)
            return st.lists(item_strategy, min_size=min_size, max_size=max_size)
        case {"format": "uuid"}:
            return st.sampled_from(find_existing_ids(name, ids_by_kind))
        case {"format": "email"}:
            return st.just("maja@example.com")
        case {"format": "date-time"}:
            tomorrow = get_current_time() + timedelta(days=1)
            return st.just(f"{tomorrow:%Y-%m-%dT12:00:00}{'' if 'local' in name else 'Z'}")
        case {"type": "integer"} if name.lower().endswith("townid"):
            return st.just(GOTHENBURG["id"])
    return build_scalar_strategy(json.dumps(schema))


def build_request(client, operation, inputs, headers):
    path_values = {
        name: quote(str(value), safe="", errors="surrogatepass")
        for name, value in inputs["path"].items()
    }
    query = {name: value for name, value in inputs["query"].items() if value is not None}
    query_string = urlencode(query, doseq=True, errors="surrogatepass")
    return client.build_request(
        operation.method,
        f"{operation.path.format(**path_values)}?{query_string}",
        # Unlike httpx, json.dumps writes NaN and lone surrogates.
        content=json.dumps(inputs["body"]) if "body" in inputs else None,
        headers=headers | inputs["header"] | {"Content-Type": "application/json"},
    )
