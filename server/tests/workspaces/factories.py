from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from tests.factories import WorkspaceFactory
from weekvoice.workspaces.models import Invitation, Role


class InvitationFactory(DjangoModelFactory):
    class Meta:
        model = Invitation

    workspace = factory.SubFactory(WorkspaceFactory)
    invited_by = factory.SelfAttribute("workspace.owner")
    email = "invitee@example.com"
    role = Role.APPROVER
    expires_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=14))
