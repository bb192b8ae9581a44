from django.db import models

from weekvoice.brands.models import Brand
from weekvoice.connections.models import Credential
from weekvoice.core.models import BaseModel, Language
from weekvoice.workspaces.models import Workspace


class ReportStatus(models.TextChoices):
    BUILDING = "building"
    READY = "ready"
    FAILED = "failed"


class Report(BaseModel):
    """Covers `brand`, or the whole workspace where that is null. `month` is `YYYY-MM`."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="reports")
    brand = models.ForeignKey(Brand, models.CASCADE, null=True, related_name="reports")
    month = models.CharField(max_length=7)
    status = models.CharField(
        max_length=10, choices=ReportStatus, default=ReportStatus.BUILDING, db_index=True
    )
    # Set by the monthly run, whose reports are announced.
    is_scheduled = models.BooleanField(default=False)
    requested_at = models.DateTimeField()
    built_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["brand", "month"], name="unique_brand_report"),
            models.UniqueConstraint(
                fields=["workspace", "month"],
                condition=models.Q(brand=None),
                name="unique_workspace_report",
            ),
        ]


class ReportFile(BaseModel):
    """The PDF is small, and in the database it is committed and deleted with its report."""

    report = models.OneToOneField(Report, models.CASCADE, related_name="file")
    content = models.BinaryField()


class ExportStatus(models.TextChoices):
    IDLE = "idle"
    RUNNING = "running"
    # Notion's rate limit was reached; the export resumes at `deadline_at`.
    WAITING = "waiting"
    FAILED = "failed"


class ExportFailure(models.TextChoices):
    ACCESS_EXPIRED = "access_expired"
    PAGE_MISSING = "page_missing"
    REFUSED = "refused"
    UNAVAILABLE = "unavailable"
    INTERRUPTED = "interrupted"


class NotionExport(BaseModel):
    workspace = models.OneToOneField(Workspace, models.CASCADE, related_name="notion_export")
    credential = models.ForeignKey(Credential, models.CASCADE, related_name="+")
    language = models.CharField(max_length=2, choices=Language)
    page_id = models.CharField(max_length=100)
    page_title = models.TextField(blank=True)
    database_id = models.CharField(max_length=100, blank=True)
    database_url = models.URLField(max_length=2000, blank=True)
    column_ids = models.JSONField(default=dict)

    status = models.CharField(max_length=10, choices=ExportStatus, default=ExportStatus.IDLE)
    failure_reason = models.CharField(max_length=20, choices=ExportFailure, blank=True)
    # Names the one run that may write. It has to renew `deadline_at` to keep that right.
    run_id = models.UUIDField(null=True)
    deadline_at = models.DateTimeField(null=True)
    exported_at = models.DateTimeField(null=True)


class ExportedRow(BaseModel):
    """`post_id` is a plain value, because the row has to outlive its post to be trashed."""

    export = models.ForeignKey(NotionExport, models.CASCADE, related_name="rows", db_index=False)
    post_id = models.UUIDField()
    page_id = models.CharField(max_length=100)
    checksum = models.CharField(max_length=64)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["export", "post_id"], name="unique_exported_row")
        ]
