from dataclasses import dataclass

from weekvoice.accounts.models import User
from weekvoice.reviews.models import CLIENT_KEY, ReviewLink


@dataclass(frozen=True)
class Reviewer:
    """Who decides or comments. The field names are those of `ReviewerRecord`."""

    reviewer_key: str
    user: User | None = None
    review_link: ReviewLink | None = None
    client_name: str = ""


def build_member_reviewer(user: User) -> Reviewer:
    return Reviewer(str(user.id), user=user)


def build_client_reviewer(link: ReviewLink, client_name: str) -> Reviewer:
    """All links share one key, so together they count as one approver."""
    return Reviewer(CLIENT_KEY, review_link=link, client_name=client_name)
