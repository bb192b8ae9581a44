from rest_framework import serializers

from weekvoice.api.common.serializers import Serializer
from weekvoice.api.reviews.serializers import ReviewBatchSerializer
from weekvoice.reviews.links import build_link_url
from weekvoice.reviews.models import ReviewLink


class ReviewLinkAddressSerializer(Serializer):
    id = serializers.UUIDField()
    token = serializers.CharField()
    url = serializers.SerializerMethodField()
    expires_at = serializers.DateTimeField()

    def get_url(self, link: ReviewLink) -> str:
        return build_link_url(link)


class CreatedReviewLinkSerializer(ReviewBatchSerializer):
    link = ReviewLinkAddressSerializer(allow_null=True, help_text="Null if every post is refused.")


class ReviewLinkSerializer(ReviewLinkAddressSerializer):
    brand_id = serializers.UUIDField()
    brand_name = serializers.CharField(source="brand.name")
    timezone = serializers.CharField(source="brand.timezone")
    creator_name = serializers.CharField(source="created_by.display_name")
    post_count = serializers.IntegerField()
    approved_count = serializers.IntegerField()
    first_scheduled_at = serializers.DateTimeField(allow_null=True)
    last_scheduled_at = serializers.DateTimeField(allow_null=True)


class ReviewLinkListSerializer(Serializer):
    results = ReviewLinkSerializer(many=True)
