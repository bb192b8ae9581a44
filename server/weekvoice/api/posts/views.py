from uuid import UUID

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.posts.representations import list_post_summaries, serialize_post
from weekvoice.api.posts.request_serializers import (
    DuplicateSerializer,
    NewPostSerializer,
    PostQuerySerializer,
    PostSlotSerializer,
    PostTimeSerializer,
)
from weekvoice.api.posts.serializers import PostListSerializer, PostSerializer
from weekvoice.brands.selectors import get_channel
from weekvoice.core.time_zones import convert_to_utc
from weekvoice.drafting.duplication import duplicate_post
from weekvoice.posts.revisions import PostContent
from weekvoice.posts.selectors import get_post
from weekvoice.posts.services import PostTime, create_post, delete_post
from weekvoice.scheduling.rescheduling import move_post_to_slot, move_post_to_time
from weekvoice.scheduling.slots import reserve_next_slots


class PostListView(WorkspaceView):
    @extend_schema(
        operation_id="listPosts",
        tags=["posts", "brands"],
        parameters=[PostQuerySerializer],
        responses=PostListSerializer,
    )
    def get(self, request: Request) -> Response:
        dates = self.read_query(PostQuerySerializer)
        return Response({"results": list_post_summaries(self.membership, **dates)})

    @extend_schema(
        operation_id="createPost",
        tags=["posts"],
        request=NewPostSerializer,
        responses={201: PostSerializer},
    )
    def post(self, request: Request) -> Response:
        body = self.read_body(NewPostSerializer)
        content = PostContent(
            channel=get_channel(self.membership, body["channel_id"]),
            text=body["text"],
            media_ids=body.get("media_ids", []),
            network_options=body.get("network_options", {}),
        )
        with transaction.atomic():
            if "scheduled_at" in body:
                time = PostTime(body["scheduled_at"])
            else:
                time = PostTime(**reserve_next_slots(content.channel)[0].get_time_fields())
            post = create_post(content, time, author=self.user, post_id=body.get("id"))
        return Response(serialize_post(post, self.membership), status=201)


class PostView(WorkspaceView):
    @extend_schema(
        operation_id="getPost", tags=["posts", "brands", "channels"], responses=PostSerializer
    )
    def get(self, request: Request, post_id: UUID) -> Response:
        return Response(serialize_post(get_post(self.membership, post_id), self.membership))

    @extend_schema(operation_id="deletePost", tags=["posts"], responses={204: None})
    def delete(self, request: Request, post_id: UUID) -> Response:
        delete_post(get_post(self.membership, post_id).id)
        return Response(status=204)


class PostTimeView(WorkspaceView):
    @extend_schema(
        operation_id="setPostTime",
        tags=["posts"],
        request=PostTimeSerializer,
        responses=PostSerializer,
    )
    def put(self, request: Request, post_id: UUID) -> Response:
        post = get_post(self.membership, post_id)
        body = self.read_body(PostTimeSerializer)
        scheduled_at = convert_to_utc(body["local_date"], body["local_time"], post.brand.timezone)
        post = move_post_to_time(
            self.membership, post, scheduled_at, is_confirmed=body["is_confirmed"]
        )
        return Response(serialize_post(post, self.membership))


class PostSlotView(WorkspaceView):
    @extend_schema(
        operation_id="movePostToSlot",
        tags=["posts"],
        request=PostSlotSerializer,
        responses=PostSerializer,
    )
    def put(self, request: Request, post_id: UUID) -> Response:
        post = get_post(self.membership, post_id)
        post = move_post_to_slot(self.membership, post, **self.read_body(PostSlotSerializer))
        return Response(serialize_post(post, self.membership))


class PostDuplicateView(WorkspaceView):
    @extend_schema(
        operation_id="duplicatePost",
        tags=["posts"],
        request=DuplicateSerializer,
        responses={201: PostSerializer},
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        post = get_post(self.membership, post_id)
        body = self.read_body(DuplicateSerializer)
        channel = get_channel(self.membership, body["channel_id"])
        duplicate = duplicate_post(post, channel, author=self.user, duplicate_id=body.get("id"))
        return Response(serialize_post(duplicate, self.membership), status=201)
