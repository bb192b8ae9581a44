import secrets
from datetime import datetime, timedelta

from django.db import models
from django.db.models import Q
from django.utils import timezone

from weekvoice.accounts.models import User
from weekvoice.brands.models import Brand
from weekvoice.core.models import BaseModel
from weekvoice.posts.models import Post
from weekvoice.workspaces.models import Workspace

CLIENT_KEY = "client"
LINK_LIFETIME = timedelta(days=30)
MAX_COMMENT_LENGTH = 2000
MAX_CLIENT_NAME_LENGTH = 100
TOKEN_LENGTH = 32


def generate_token() -> str:
    # Hexadecimal, because messengers cut a link off at a trailing "-" or "_".
    return secrets.token_hex(TOKEN_LENGTH // 2)


def compute_link_expiry() -> datetime:
    return timezone.now() + LINK_LIFETIME


class Decision(models.TextChoices):
    APPROVE = "approve"
    CHANGES = "changes"


class ReviewLink(BaseModel):
    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="review_links")
    brand = models.ForeignKey(Brand, models.CASCADE, related_name="review_links")
    created_by = models.ForeignKey(User, models.CASCADE, related_name="+")
    posts = models.ManyToManyField(Post, related_name="review_links")
    token = models.CharField(max_length=TOKEN_LENGTH, unique=True, default=generate_token)
    expires_at = models.DateTimeField(default=compute_link_expiry)
    revoked = models.BooleanField(default=False)


class Submission(BaseModel):
    """A revision handed to the team's approvers or, with `is_for_client`, to the client."""

    post = models.ForeignKey(Post, models.CASCADE, related_name="submissions")
    revision = models.PositiveIntegerField()
    user = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    is_for_client = models.BooleanField(default=False)


class ReviewerRecord(BaseModel):
    """Written by a member (`user`) or by the client through `review_link`.

    `reviewer_key` is the user id, or `CLIENT_KEY` for every link. It outlasts both foreign keys.
    """

    reviewer_key = models.CharField(max_length=36)
    user = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    review_link = models.ForeignKey(ReviewLink, models.SET_NULL, null=True, related_name="+")
    client_name = models.CharField(max_length=MAX_CLIENT_NAME_LENGTH, blank=True)

    class Meta:
        abstract = True

    @property
    def is_by_client(self) -> bool:
        return self.reviewer_key == CLIENT_KEY

    @property
    def author_name(self) -> str:
        return self.user.display_name if self.user else self.client_name


class Approval(ReviewerRecord):
    """A decision on one revision.

    `is_final` marks the approval that met the requirements in force at the time. `is_void` is set
    when the review of the same revision starts over.
    """

    post = models.ForeignKey(Post, models.CASCADE, related_name="approvals")
    revision = models.PositiveIntegerField()
    step = models.PositiveSmallIntegerField()
    decision = models.CharField(max_length=7, choices=Decision)
    is_final = models.BooleanField(default=False)
    is_void = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["post", "revision", "reviewer_key"],
                condition=Q(decision=Decision.APPROVE, is_void=False),
                name="unique_approval",
            )
        ]


class ReviewComment(ReviewerRecord):
    post = models.ForeignKey(Post, models.CASCADE, related_name="review_comments")
    text = models.TextField()
    is_internal = models.BooleanField(default=True)
