from weekvoice.core.errors import ApplicationError


class AlreadyApprovedError(ApplicationError):
    code = "already_approved"
    status_code = 409


class PostBlockedError(ApplicationError):
    """`details` holds the post's `blockers`."""

    code = "post_blocked"
    status_code = 409


class ChangesPendingError(ApplicationError):
    code = "changes_pending"
    status_code = 409


class CommentRequiredError(ApplicationError):
    code = "comment_required"


class TooManyCommentsError(ApplicationError):
    code = "too_many_comments"


class MixedBrandsError(ApplicationError):
    code = "mixed_brands"


class LinkNotValidError(ApplicationError):
    code = "link_not_valid"
    status_code = 404


class RevisionNotSentError(ApplicationError):
    """Unlike `RevisionConflictError`, reveals nothing about the current revision."""

    code = "revision_not_sent"
    status_code = 409
