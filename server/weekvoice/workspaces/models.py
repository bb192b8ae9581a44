from django.db import models

from weekvoice.accounts.models import User
from weekvoice.core.models import BaseModel


class Role(models.TextChoices):
    OWNER = "owner"
    ADMIN = "admin"
    APPROVER = "approver"
    EDITOR = "editor"


class Workspace(BaseModel):
    name = models.CharField(max_length=100)
    owner = models.ForeignKey(User, models.CASCADE, related_name="owned_workspaces")
    two_step_approval = models.BooleanField(default=False)
    white_label_logo = models.FileField(upload_to="logos", blank=True)
    white_label_color = models.CharField(max_length=7, blank=True)

    @property
    def is_white_labelled(self) -> bool:
        return bool(self.white_label_logo or self.white_label_color)


class Membership(BaseModel):
    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="memberships")
    user = models.ForeignKey(User, models.CASCADE, related_name="memberships")
    role = models.CharField(max_length=10, choices=Role)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["workspace", "user"], name="unique_membership")
        ]


class Invitation(BaseModel):
    """Bound to the address, not to a token: signing in with `email` proves the right to accept."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="invitations")
    email = models.EmailField(db_index=True)
    role = models.CharField(max_length=10, choices=Role)
    invited_by = models.ForeignKey(User, models.CASCADE, related_name="+")
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["workspace", "email"], name="unique_invitation")
        ]
