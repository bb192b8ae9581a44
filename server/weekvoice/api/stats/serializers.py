from rest_framework import serializers

from weekvoice.api.common.serializers import Serializer
from weekvoice.brands.models import Network
from weekvoice.stats.gaps import GapReason, Metric
from weekvoice.stats.post_results import PostOrdering

MAX_DAY_COUNT = 366
MAX_OFFSET = 100_000


class StatsQuerySerializer(Serializer):
    day_count = serializers.IntegerField(min_value=1, max_value=MAX_DAY_COUNT, default=30)
    brand_id = serializers.UUIDField(required=False)
    channel_id = serializers.UUIDField(required=False)


class PostStatsQuerySerializer(StatsQuerySerializer):
    ordering = serializers.ChoiceField(PostOrdering.choices, default=PostOrdering.NEWEST.value)
    offset = serializers.IntegerField(min_value=0, max_value=MAX_OFFSET, default=0)


class ChannelGapSerializer(Serializer):
    channel_id = serializers.UUIDField()
    network = serializers.ChoiceField(Network.choices)
    reason = serializers.ChoiceField(GapReason.choices)


class MetricSummarySerializer(Serializer):
    metric = serializers.ChoiceField(Metric.choices)
    value = serializers.IntegerField(allow_null=True)
    previous_value = serializers.IntegerField(allow_null=True)
    daily_values = serializers.ListField(child=serializers.IntegerField(allow_null=True))
    previous_daily_values = serializers.ListField(child=serializers.IntegerField(allow_null=True))
    gaps = ChannelGapSerializer(many=True, help_text="The channels that `value` does not cover.")


class RankedTopicSerializer(Serializer):
    topic = serializers.CharField()
    reaction_rate = serializers.FloatField()
    sample_count = serializers.IntegerField()


class RankedOpeningLineSerializer(Serializer):
    post_id = serializers.UUIDField()
    text = serializers.CharField()
    reaction_rate = serializers.FloatField()
    reach = serializers.IntegerField()
    web_visits = serializers.IntegerField(allow_null=True)


class RankingsSerializer(Serializer):
    sample_count = serializers.IntegerField()
    topics = RankedTopicSerializer(many=True)
    opening_lines = RankedOpeningLineSerializer(many=True)


class StatsSerializer(Serializer):
    start_date = serializers.DateField()
    end_date = serializers.DateField()
    post_count = serializers.IntegerField()
    metrics = MetricSummarySerializer(many=True)
    rankings = RankingsSerializer()


class PostFigureSerializer(Serializer):
    metric = serializers.ChoiceField(Metric.choices)
    value = serializers.IntegerField(allow_null=True)
    gap_reason = serializers.ChoiceField(GapReason.choices, allow_null=True)


class PostResultSerializer(Serializer):
    post_id = serializers.UUIDField()
    network = serializers.ChoiceField(Network.choices)
    brand_name = serializers.CharField()
    opening_line = serializers.CharField(allow_blank=True)
    local_date = serializers.DateField()
    views = serializers.IntegerField(allow_null=True)
    figures = PostFigureSerializer(many=True)


class PostResultPageSerializer(Serializer):
    results = PostResultSerializer(many=True)
    next_offset = serializers.IntegerField(allow_null=True)
