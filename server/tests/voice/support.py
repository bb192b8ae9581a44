from tests.factories import PostFactory
from weekvoice.posts.revisions import save_revision
from weekvoice.voice.models import SampleOrigin
from weekvoice.voice.past_posts import PastPost
from weekvoice.voice.services import import_samples


def get_voice_path(brand):
    return f"/api/v1/brands/{brand.id}/voice"


def import_texts(brand, *texts):
    return import_samples(brand, map(PastPost, texts), origin=SampleOrigin.PASTE)


def change_text(post, text, *, is_generated=False):
    return save_revision(
        post.id,
        author=post.created_by,
        base_revision=post.revision,
        text=text,
        is_generated=is_generated,
    )


def create_edited_draft(channel, before, after):
    draft = PostFactory(channel=channel, text=before, first_revision__is_generated=True)
    return change_text(draft, after)
