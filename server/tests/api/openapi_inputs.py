"""Reads the request inputs that the OpenAPI file declares."""

import json
from pathlib import Path

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
OPENAPI = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))


def walk_schema(name, schema):
    """Yield (name, schema) for `schema` and for every schema nested in it."""
    if "$ref" in schema:
        schema = OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    yield name, schema
    for property_name, property_schema in schema.get("properties", {}).items():
        yield from walk_schema(property_name, property_schema)
    for alternative in schema.get("anyOf", []):
        yield from walk_schema(name, alternative)
    if "items" in schema:
        yield from walk_schema(name, schema["items"])


def iterate_inputs():
    """Yield (route, name, schema) for every query parameter and body field."""
    for path, operations in OPENAPI["paths"].items():
        for method, operation in operations.items():
            parameters = [item for item in operation.get("parameters", []) if item["in"] == "query"]
            bodies = operation.get("requestBody", {}).get("content", {}).values()
            for item in [*parameters, *bodies]:
                for name, schema in walk_schema(item.get("name", "body"), item["schema"]):
                    yield f"{method.upper()} {path}", name, schema
