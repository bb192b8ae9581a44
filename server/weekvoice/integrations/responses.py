import httpx
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from weekvoice.integrations.http import ModelT


class CamelCaseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


def parse_error_body(response: httpx.Response, model: type[ModelT]) -> ModelT | None:
    """Returns None for a body that is not the provider's own, such as a proxy's error page."""
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        return None
