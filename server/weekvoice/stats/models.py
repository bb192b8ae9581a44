from django.db import models

from weekvoice.brands.models import Brand, Channel
from weekvoice.connections.models import Credential
from weekvoice.core.models import BaseModel
from weekvoice.posts.models import Post


class PostStat(BaseModel):
    """The latest snapshot of a post. A null metric is one that the network does not provide."""

    post = models.OneToOneField(Post, models.CASCADE, related_name="stat")
    # Copied from the published post, which is immutable, so that totals need no join.
    channel = models.ForeignKey(Channel, models.CASCADE, related_name="post_stats", db_index=False)
    local_date = models.DateField()
    topic = models.CharField(max_length=100, blank=True)

    reach = models.PositiveBigIntegerField(null=True)
    views = models.PositiveBigIntegerField(null=True)
    reactions = models.PositiveBigIntegerField(null=True)
    comments = models.PositiveBigIntegerField(null=True)
    web_visits = models.PositiveBigIntegerField(null=True)
    # When the network was last asked. Null for a row that has only `web_visits`.
    fetched_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=["channel", "local_date"])]


class ChannelStat(BaseModel):
    channel = models.ForeignKey(Channel, models.CASCADE, related_name="stats", db_index=False)
    date = models.DateField()
    followers = models.PositiveBigIntegerField()
    # The change since the previous row. Null in the first, so a new channel is not growth.
    follower_gain = models.BigIntegerField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["channel", "date"], name="unique_channel_stat")
        ]


class FollowerCheck(BaseModel):
    """When a channel's follower count was last requested, whether or not the network gave one."""

    channel = models.OneToOneField(Channel, models.CASCADE, related_name="follower_check")
    checked_at = models.DateTimeField()


class Competitor(BaseModel):
    """An Instagram account in a brand's benchmark. The row with `is_own` is the brand's account."""

    brand = models.ForeignKey(Brand, models.CASCADE, related_name="competitors")
    handle = models.CharField(max_length=30)
    is_own = models.BooleanField(default=False)
    # Null once Instagram no longer shows the account.
    followers = models.PositiveBigIntegerField(null=True)
    avg_engagement = models.FloatField(null=True)
    sample_count = models.PositiveSmallIntegerField(default=0)
    fetched_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["brand", "handle"], name="unique_competitor")
        ]


class AnalyticsStatus(models.TextChoices):
    CONNECTED = "connected"
    EXPIRED = "expired"
    ERROR = "error"


class AnalyticsConnection(BaseModel):
    brand = models.OneToOneField(Brand, models.CASCADE, related_name="analytics_connection")
    credential = models.ForeignKey(Credential, models.CASCADE, related_name="+")
    property_id = models.CharField(max_length=50)
    property_name = models.TextField()
    status = models.CharField(
        max_length=10, choices=AnalyticsStatus, default=AnalyticsStatus.CONNECTED
    )
    last_sync_at = models.DateTimeField(null=True)
