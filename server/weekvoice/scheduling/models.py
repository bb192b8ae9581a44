from django.db import models

from weekvoice.brands.models import Brand
from weekvoice.core.models import BaseModel
from weekvoice.locations.models import Location
from weekvoice.posts.models import Post, TimeReason
from weekvoice.workspaces.models import Workspace

MAX_LABEL_LENGTH = 80


class SpecialDay(BaseModel):
    """A date that a member has blocked, for `brand` or else for the whole workspace.

    Holidays and travel days are computed, not stored.
    """

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="special_days")
    brand = models.ForeignKey(Brand, models.CASCADE, null=True, related_name="special_days")
    date = models.DateField()
    label = models.CharField(max_length=MAX_LABEL_LENGTH, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["brand", "date"], name="unique_brand_special_day"),
            models.UniqueConstraint(
                fields=["workspace", "date"],
                condition=models.Q(brand=None),
                name="unique_workspace_special_day",
            ),
        ]


class PostMove(BaseModel):
    """The time that `post` had before it was moved off a travel day or a blocked day."""

    post = models.ForeignKey(Post, models.CASCADE, related_name="moves")
    is_for_travel = models.BooleanField()
    moved_from = models.DateTimeField()
    moved_to = models.DateTimeField()
    time_reason = models.CharField(max_length=15, choices=TimeReason)
    time_sample_count = models.PositiveIntegerField()


class CityFlag(BaseModel):
    """`post` named the city of `rejection` when the user said "I'm not here"."""

    post = models.ForeignKey(Post, models.CASCADE, related_name="city_flags")
    rejection = models.ForeignKey(Location, models.CASCADE, related_name="city_flags")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["post", "rejection"], name="unique_city_flag")
        ]
