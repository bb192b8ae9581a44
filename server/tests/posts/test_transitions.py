import pytest

from tests.factories import PostFactory
from weekvoice.posts.errors import InvalidTransitionError
from weekvoice.posts.models import PostStatus
from weekvoice.posts.transitions import TRANSITIONS, PostEvent, apply_event, can_apply_event


def test_draft_stays_in_review_states_without_final_approval():
    transitions = [item for event, item in TRANSITIONS.items() if event != PostEvent.APPROVE]
    reachable = {PostStatus.DRAFT}
    for _ in PostStatus:
        reachable |= {item.target for item in transitions if item.sources & reachable}

    assert reachable == {"draft", "in_review", "approved_1", "changes_requested"}


def test_published_post_accepts_no_event():
    assert not any(can_apply_event(PostStatus.PUBLISHED, event) for event in PostEvent)


def test_apply_event_refuses_event_outside_table(db):
    with pytest.raises(InvalidTransitionError):
        apply_event(PostFactory(), PostEvent.PUBLISH)


def test_apply_event_clears_failure_reason(db):
    post = PostFactory(status=PostStatus.FAILED, failure_reason="missed")

    apply_event(post, PostEvent.RETRY)

    post.refresh_from_db()
    assert (post.status, post.failure_reason) == (PostStatus.APPROVED, "")
