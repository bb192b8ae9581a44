"""Connects Canva and gives the latest Instagram posts text cards, except for the last draft."""

from dev.seed.account import DemoAccount
from dev.seed.designs import create_design_connection
from weekvoice.brands.models import Network
from weekvoice.posts.models import PostStatus
from weekvoice.posts.text_cards import create_text_card

MAX_CARD_COUNT = 24


def seed_data(account: DemoAccount) -> None:
    create_design_connection(account.membership)
    posts = account.membership.workspace.posts.filter(channel__network=Network.INSTAGRAM)
    posts = posts.select_related("brand").order_by("-scheduled_at")
    last_draft = posts.filter(status=PostStatus.DRAFT).first()
    for post in posts[:MAX_CARD_COUNT]:
        if post != last_draft:
            post.media_ids = [create_text_card(post.brand, post.text).id]
            post.save(update_fields=["media_ids"])
            post.revisions.update(media_ids=post.media_ids)
