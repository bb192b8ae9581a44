"""Gives three published posts an earlier AI draft with hashtags, so the voice has a habit."""

from dev.seed.account import DemoAccount
from weekvoice.voice.habits import MIN_EDIT_COUNT
from weekvoice.voice.selectors import list_published_posts


def seed_data(account: DemoAccount) -> None:
    posts = list_published_posts(account.consultancy, is_generated=False).filter(revision=1)
    for post in posts.reverse()[:MIN_EDIT_COUNT]:
        post.revision = 2
        post.save(update_fields=["revision"])
        post.revisions.update(number=post.revision)
        post.revisions.create(
            number=1,
            channel_id=post.channel_id,
            text=f"{post.text}\n\n#Strategy #Leadership",
            is_generated=True,
        )
