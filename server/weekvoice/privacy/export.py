"""Reads the rows that `export_tables.toml` assigns to a user."""

import tomllib
from collections.abc import Iterator
from dataclasses import dataclass
from importlib.resources import files
from typing import Any

from django.apps import apps
from django.db.models import Q

from weekvoice.accounts.models import User
from weekvoice.reviews.branding import build_logo_url
from weekvoice.uploads.links import FileVariant, build_media_url
from weekvoice.workspaces.models import Workspace

BATCH_SIZE = 500

Row = dict[str, Any]


@dataclass(frozen=True)
class ExportTable:
    name: str
    model: str
    user_paths: list[str]
    fields: list[str]
    email_path: str | None = None


DEFINITION = tomllib.loads((files(__package__) / "export_tables.toml").read_text("utf-8"))
EXCLUDED_MODELS: list[str] = list(DEFINITION["excluded_models"])
EXPORT_TABLES = [ExportTable(name, **values) for name, values in DEFINITION["tables"].items()]


def list_conditions(table: ExportTable, user: User) -> list[Q]:
    conditions = [Q((path, user.id)) for path in table.user_paths]
    if table.email_path:
        conditions.append(Q((table.email_path, user.email)))
    if table.name == "sensitive_terms":
        # The names from a source belong to the member who connected it, not to the workspace.
        workspace_conditions = [condition & Q(source_id=None) for condition in conditions]
        return [*workspace_conditions, Q(source_id__in=user.sources.values("id"))]
    return conditions


def build_file_links(table: ExportTable, row: Row) -> Row:
    if table.name == "media":
        original_url = build_media_url(row["id"], FileVariant.ORIGINAL)
        return {"url": build_media_url(row["id"]), "original_url": original_url}
    if table.name == "workspaces":
        return {"white_label_logo": build_logo_url(Workspace(**row))}
    return {}


def read_rows(table: ExportTable, user: User) -> Iterator[Row]:
    """Makes one query: a UNION, because an OR across joins would scan every user's rows."""
    manager = apps.get_model(table.model)._default_manager
    first_ids, *other_ids = (
        manager.filter(condition).values("pk") for condition in list_conditions(table, user)
    )
    rows = manager.filter(pk__in=first_ids.union(*other_ids)).values(*table.fields)
    ordering = "created_at" if "created_at" in table.fields else "pk"
    for values in rows.order_by(ordering).iterator(BATCH_SIZE):
        row = {path.replace("__", "_"): value for path, value in values.items()}
        yield row | build_file_links(table, row)
