from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from weekvoice.accounts.models import User
from weekvoice.core.mail import send_email
from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.core.translation import translate_message
from weekvoice.notifications.live import broadcast_change, get_user_group, send_event
from weekvoice.workspaces.access import MANAGER_ROLES, require_role
from weekvoice.workspaces.errors import AlreadyMemberError, TooManyMembersError
from weekvoice.workspaces.models import Invitation, Membership, Workspace

INVITATION_LIFETIME = timedelta(days=14)
INVITATION_RATE = "100/day"
MAX_MEMBER_COUNT = 100


def validate_invitee(workspace: Workspace, email: str) -> None:
    if workspace.memberships.filter(user__email=email).exists():
        raise AlreadyMemberError(f"email belongs to a member of workspace_id={workspace.id}")
    invitation_count = workspace.invitations.exclude(email=email).count()
    if workspace.memberships.count() + invitation_count >= MAX_MEMBER_COUNT:
        raise TooManyMembersError(
            f"count of members and invitations reached limit={MAX_MEMBER_COUNT}",
            limit=MAX_MEMBER_COUNT,
        )


def send_invitation_email(membership: Membership, *, email: str, role: str, locale: str) -> None:
    values = {
        "inviter": membership.user.display_name,
        "workspace": membership.workspace.name,
        "role": translate_message(locale, f"workspaces.role_{role}"),
        "email": email,
        "days": INVITATION_LIFETIME.days,
    }
    send_email(
        recipient=email,
        subject=translate_message(locale, "workspaces.invitation_subject", **values),
        body=translate_message(locale, "workspaces.invitation_body", **values),
    )


def broadcast_invitation_change(invitation: Invitation) -> None:
    broadcast_change(invitation.workspace_id, "invitations")
    if invitee := User.objects.filter(email=invitation.email).first():
        event = {"type": "changed", "resource": "invitations", "ids": []}
        send_event(get_user_group(invitee.id), event)


def invite_member(membership: Membership, *, email: str, role: str) -> Invitation:
    """Inviting an address again replaces its role and expiry and sends another e-mail."""
    require_role(membership, MANAGER_ROLES)
    email = email.lower()
    validate_invitee(membership.workspace, email)
    enforce_rate_limit(scope="invitation", key=str(membership.workspace_id), rate=INVITATION_RATE)
    reader = User.objects.filter(email=email).first() or membership.user
    # Sent first, so that an SMTP failure leaves no invitation that nobody received.
    send_invitation_email(membership, email=email, role=role, locale=reader.locale)
    invitation, _ = Invitation.objects.update_or_create(
        workspace=membership.workspace,
        email=email,
        defaults={
            "role": role,
            "invited_by": membership.user,
            "expires_at": timezone.now() + INVITATION_LIFETIME,
        },
    )
    broadcast_invitation_change(invitation)
    return invitation


def delete_invitation(invitation: Invitation) -> None:
    invitation.delete()
    broadcast_invitation_change(invitation)


def cancel_invitation(membership: Membership, invitation: Invitation) -> None:
    require_role(membership, MANAGER_ROLES)
    delete_invitation(invitation)


@transaction.atomic
def accept_invitation(user: User, invitation: Invitation) -> None:
    Membership.objects.get_or_create(
        workspace=invitation.workspace, user=user, defaults={"role": invitation.role}
    )
    delete_invitation(invitation)
    broadcast_change(invitation.workspace_id, "members")
