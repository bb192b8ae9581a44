from django.db import models

from weekvoice.core.models import BaseModel
from weekvoice.posts.models import Post


class PostStat(BaseModel):
    """The latest snapshot of a post. A null metric is one that the network does not provide."""

    post = models.OneToOneField(Post, models.CASCADE, related_name="stat")
    reach = models.PositiveBigIntegerField(null=True)
    reactions = models.PositiveBigIntegerField(null=True)
    comments = models.PositiveBigIntegerField(null=True)
    web_visits = models.PositiveBigIntegerField(null=True)
    fetched_at = models.DateTimeField()
