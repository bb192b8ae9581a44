from weekvoice.core.errors import ApplicationError


class AlreadyMemberError(ApplicationError):
    code = "already_member"
    status_code = 409


class TooManyMembersError(ApplicationError):
    code = "too_many_members"


class OwnerMembershipError(ApplicationError):
    """The owner's membership changes only through a transfer of ownership."""

    code = "owner_membership"
    status_code = 409
