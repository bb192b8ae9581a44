from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from weekvoice.accounts.models import User
from weekvoice.brands.models import Brand, Channel, Network
from weekvoice.ideas.models import Idea
from weekvoice.posts.models import Post, PostRevision, PostStatus
from weekvoice.sources.models import Source, SourceEvent, SourceEventKind, SourceKind
from weekvoice.stats.collection import get_copied_fields
from weekvoice.stats.models import PostStat
from weekvoice.uploads.models import Media, MediaKind
from weekvoice.workspaces.models import Membership, Role, Workspace


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    trial_ends_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=3650))


class MembershipFactory(DjangoModelFactory):
    class Meta:
        model = Membership

    user = factory.SubFactory(UserFactory)
    role = Role.EDITOR


class WorkspaceFactory(DjangoModelFactory):
    class Meta:
        model = Workspace
        skip_postgeneration_save = True

    name = "Example Agency"
    owner = factory.SubFactory(UserFactory)
    owner_membership = factory.RelatedFactory(
        MembershipFactory,
        "workspace",
        user=factory.SelfAttribute("workspace.owner"),
        role=Role.OWNER,
    )


class BrandFactory(DjangoModelFactory):
    class Meta:
        model = Brand

    workspace = factory.SubFactory(WorkspaceFactory)
    name = "Nordlicht"
    language = "en"
    timezone = "Europe/Berlin"
    posting_days = factory.LazyFunction(lambda: [0, 2])


class ChannelFactory(DjangoModelFactory):
    class Meta:
        model = Channel

    brand = factory.SubFactory(BrandFactory)
    network = Network.LINKEDIN_PROFILE


class MediaFactory(DjangoModelFactory):
    class Meta:
        model = Media

    workspace = factory.SubFactory(WorkspaceFactory)
    kind = MediaKind.IMAGE
    content_type = "image/jpeg"
    width = 400
    height = 400
    file = factory.django.ImageField(
        width=factory.SelfAttribute("..width"), height=factory.SelfAttribute("..height")
    )
    byte_count = factory.LazyAttribute(lambda media: media.file.size)


class SourceFactory(DjangoModelFactory):
    class Meta:
        model = Source

    workspace = factory.SubFactory(WorkspaceFactory)
    user = factory.SelfAttribute("workspace.owner")
    kind = SourceKind.CALENDAR
    provider = "google_calendar"


class SourceEventFactory(DjangoModelFactory):
    class Meta:
        model = SourceEvent

    source = factory.SubFactory(SourceFactory)
    external_id = factory.Sequence(str)
    kind = SourceEventKind.MEETING
    title = "Strategy workshop"
    date = factory.LazyFunction(timezone.now)


class IdeaFactory(DjangoModelFactory):
    class Meta:
        model = Idea

    workspace = factory.SubFactory(WorkspaceFactory)
    text = "We now send the agenda as three questions."


class PostRevisionFactory(DjangoModelFactory):
    class Meta:
        model = PostRevision

    number = factory.SelfAttribute("post.revision")
    channel = factory.SelfAttribute("post.channel")
    text = factory.SelfAttribute("post.text")
    media_ids = factory.SelfAttribute("post.media_ids")
    network_options = factory.SelfAttribute("post.network_options")


class PostFactory(DjangoModelFactory):
    class Meta:
        model = Post
        skip_postgeneration_save = True

    channel = factory.SubFactory(ChannelFactory)
    brand = factory.SelfAttribute("channel.brand")
    workspace = factory.SelfAttribute("brand.workspace")
    created_by = factory.SelfAttribute("workspace.owner")
    text = "We cut the strategy down to one page.\n\nThen the real talk began."
    scheduled_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=3))
    first_revision = factory.RelatedFactory(PostRevisionFactory, "post")


class PublishedPostFactory(PostFactory):
    status = PostStatus.PUBLISHED
    published_at = factory.LazyFunction(lambda: timezone.now() - timedelta(days=3))
    scheduled_at = factory.SelfAttribute("published_at")
    external_post_id = factory.Sequence(lambda index: f"external-{index}")


class PostStatFactory(DjangoModelFactory):
    class Meta:
        model = PostStat

    post = factory.SubFactory(PublishedPostFactory)
    channel = factory.SelfAttribute("post.channel")
    local_date = factory.LazyAttribute(lambda stat: get_copied_fields(stat.post)["local_date"])
    topic = factory.SelfAttribute("post.topic")
    reach = 1000
    reactions = 40
    comments = 5
    fetched_at = factory.LazyFunction(timezone.now)
