from datetime import timedelta

from tests.reviews.support import send_client_decision
from weekvoice.reviews.models import ReviewLink
from weekvoice.reviews.selectors import has_current_approval
from weekvoice.reviews.tasks import delete_expired_links


def test_valid_link_is_kept(clock, link):
    clock.shift(timedelta(days=29))

    delete_expired_links()

    assert ReviewLink.objects.get() == link


def test_expired_link_is_deleted(clock, link):
    clock.shift(timedelta(days=31))

    delete_expired_links()

    assert not ReviewLink.objects.exists()


def test_approval_outlasts_its_link(clock, anonymous_client, link, post):
    send_client_decision(anonymous_client, link, post, "approve")
    clock.shift(timedelta(days=31))

    delete_expired_links()

    assert has_current_approval(post)
