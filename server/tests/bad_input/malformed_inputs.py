"""Derives malformed inputs from a valid one, by replacing one value at a time."""

from pacefolk.core.pagination import encode_cursor
from tests.bad_input.request_strategies import build_input_schema, resolve_schema

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"
EXTREME_TIMES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]
MALFORMED_SORT_KEYS = [
    *([time, *suffix] for time in EXTREME_TIMES for suffix in ([], [UNKNOWN_ID], [UNKNOWN_ID, []])),
    [1e308, UNKNOWN_ID],
    [2**63, UNKNOWN_ID],
    ["a\0b", UNKNOWN_ID],
    [True, "a\0b", UNKNOWN_ID],
]
# The keys are parameter names, JSON Schema formats and JSON Schema types.
MALFORMED_VALUES = {
    "cursor": ["å", *map(encode_cursor, MALFORMED_SORT_KEYS)],
    "x-position": ["nan,nan", "1e999,0", "90,180", "-90,-180", "57.7"],
    "uuid": [UNKNOWN_ID, "a\0b"],
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": [*EXTREME_TIMES, "9999-12-31T23:59:59"],
    "string": [" ", "long enough \0 text", "long enough \ud800 text", "%_\\", "x" * 9000],
    "number": [float("nan"), float("inf"), 1e308, 5e-324, -1e308],
    "integer": [-1, 0, 2**31, 10**400],
    "array": [[]],
    "object": [None, {"\ud800": 1}],
}


def list_variants(name, schema, value):
    """Return copies of value, which is None if absent, with one malformed part each."""
    schema = resolve_schema(schema)
    if "anyOf" in schema:
        return [variant for item in schema["anyOf"] for variant in list_variants(name, item, value)]
    if "enum" in schema or schema.get("type") == "null":
        return []
    keys = [name, schema.get("format"), schema.get("type")]
    variants = list(next((MALFORMED_VALUES[key] for key in keys if key in MALFORMED_VALUES), []))
    if "items" in schema:
        first_item, *other_items = value or [None]
        variants += [
            [variant, *other_items] for variant in list_variants(name, schema["items"], first_item)
        ]
    return variants + list_property_variants(schema, value or {})


def list_property_variants(schema, values):
    return [
        values | {name: variant}
        for name, property_schema in schema.get("properties", {}).items()
        for variant in list_variants(name, property_schema, values.get(name))
    ]


def list_malformed_inputs(operation, inputs):
    malformed_inputs = []
    for location, schema in build_input_schema(operation)["properties"].items():
        if location == "body":
            variants = list_variants(location, schema, inputs[location])
        else:
            variants = list_property_variants(schema, inputs[location])
        malformed_inputs += [inputs | {location: variant} for variant in variants]
    return malformed_inputs
