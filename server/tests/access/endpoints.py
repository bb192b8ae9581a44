import pkgutil
import re
from importlib import import_module
from pathlib import Path
from urllib.parse import urlencode

from django.urls import URLResolver

from weekvoice.api.urls import urlpatterns

HTTP_METHODS = ("get", "post", "put", "patch", "delete")


def list_endpoints(patterns=urlpatterns):
    """Yields each endpoint of the API, as in "PATCH /brands/{brand_id}", with its view class.

    A function view has no authentication, so it is listed as one public GET endpoint.
    """
    for pattern in patterns:
        if isinstance(pattern, URLResolver):
            yield from list_endpoints(pattern.url_patterns)
            continue
        path = re.sub(r"<\w+:(\w+)>", r"{\1}", str(pattern.pattern))
        view_class = getattr(pattern.callback, "view_class", object)
        if view_class is object:
            yield f"GET /{path}", view_class
        for method in HTTP_METHODS:
            if hasattr(view_class, method):
                yield f"{method.upper()} /{path}", view_class


def load_rules():
    modules = pkgutil.iter_modules([str(Path(__file__).parent / "tables")])
    tables = [import_module(f"tests.access.tables.{module.name}") for module in modules]
    return [rule for table in tables for rule in table.RULES]


def send_call(client, endpoint, call):
    method, path = endpoint.split()
    url = f"/api/v1{path.format(**call.path)}?{urlencode(call.query, doseq=True)}"
    if method == "GET":
        return client.get(url)
    return getattr(client, method.lower())(url, call.body, format=call.format)
