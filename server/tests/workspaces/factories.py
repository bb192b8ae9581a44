from datetime import timedelta
from io import BytesIO

import factory
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from factory.django import DjangoModelFactory
from PIL import Image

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


def build_logo_file():
    buffer = BytesIO()
    Image.new("RGBA", (64, 32), (138, 45, 82, 128)).save(buffer, "PNG")
    return SimpleUploadedFile("logo.png", buffer.getvalue())
