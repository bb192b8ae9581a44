"""drf-spectacular hooks that describe the wire format of `json_codec` and `exception_handler`."""

from collections.abc import Iterator
from typing import Any

from weekvoice.api.common.json_codec import convert_to_camel_case
from weekvoice.core.errors import ApplicationError


def list_error_codes(error_class: type[ApplicationError] = ApplicationError) -> Iterator[str]:
    yield error_class.code
    for subclass in error_class.__subclasses__():
        yield from list_error_codes(subclass)


def build_object_schema(**properties: dict[str, Any]) -> dict[str, Any]:
    return {"type": "object", "properties": properties, "required": list(properties)}


def add_error_responses(result: dict[str, Any], **_context: Any) -> dict[str, Any]:
    string = {"type": "string"}
    result["components"]["schemas"]["ErrorBody"] = build_object_schema(
        code={**string, "enum": sorted(set(list_error_codes()))},
        message=string,
        details={"type": "object", "additionalProperties": True},
        fields={
            "type": "array",
            "items": build_object_schema(field=string, code=string, message=string),
        },
    )
    content = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}}
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {"description": "Error", "content": content}
    return result


def camelize_names(node: Any) -> None:
    """Renames the properties and parameters below `node` in place."""
    if isinstance(node, list):
        for item in node:
            camelize_names(item)
    elif isinstance(node, dict):
        if "properties" in node:
            properties = node["properties"].items()
            node["properties"] = {convert_to_camel_case(name): item for name, item in properties}
        if isinstance(node.get("required"), list):
            node["required"] = [convert_to_camel_case(name) for name in node["required"]]
        if node.get("in") in ("query", "path"):
            node["name"] = convert_to_camel_case(node["name"])
        camelize_names(list(node.values()))


def camelize_schema(result: dict[str, Any], **_context: Any) -> dict[str, Any]:
    camelize_names(result)
    result["paths"] = {convert_to_camel_case(path): item for path, item in result["paths"].items()}
    return result
