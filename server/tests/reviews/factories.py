import factory
from factory.django import DjangoModelFactory

from weekvoice.reviews.models import Approval, Decision


class ApprovalFactory(DjangoModelFactory):
    """The owner's final approval of the post's current revision."""

    class Meta:
        model = Approval

    revision = factory.SelfAttribute("post.revision")
    user = factory.SelfAttribute("post.workspace.owner")
    reviewer_key = factory.LazyAttribute(lambda approval: str(approval.user.id))
    step = 1
    decision = Decision.APPROVE
    is_final = True
