from weekvoice.notifications.live import broadcast_change
from weekvoice.posts.models import Post
from weekvoice.reviews.errors import CommentRequiredError, TooManyCommentsError
from weekvoice.reviews.reviewers import Reviewer, build_member_reviewer
from weekvoice.workspaces.access import APPROVER_ROLES, require_role
from weekvoice.workspaces.models import Membership

# Counted per reviewer, so that a flood from one cannot keep another from requesting changes.
MAX_COMMENT_COUNT = 100


def record_comment(post: Post, reviewer: Reviewer, *, text: str, is_internal: bool) -> None:
    if not text.strip():
        raise CommentRequiredError("text is blank")
    comment_count = post.review_comments.filter(reviewer_key=reviewer.reviewer_key).count()
    if comment_count >= MAX_COMMENT_COUNT:
        raise TooManyCommentsError(
            f"comment count of post_id={post.id} reached limit={MAX_COMMENT_COUNT}",
            limit=MAX_COMMENT_COUNT,
        )
    post.review_comments.create(text=text, is_internal=is_internal, **vars(reviewer))
    broadcast_change(post.workspace_id, "reviews", [post.id])


def add_comment(membership: Membership, post: Post, *, text: str, is_internal: bool = True) -> None:
    """Only the roles that can send a review link can write to the client."""
    if not is_internal:
        require_role(membership, APPROVER_ROLES)
    record_comment(post, build_member_reviewer(membership.user), text=text, is_internal=is_internal)
