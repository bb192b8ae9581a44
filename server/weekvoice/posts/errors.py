from weekvoice.core.errors import ApplicationError


class InvalidTransitionError(ApplicationError):
    code = "invalid_transition"
    status_code = 409


class RevisionConflictError(ApplicationError):
    """`details` holds the `revision` and `text` that the server has."""

    code = "revision_conflict"
    status_code = 409


class PostPublishedError(ApplicationError):
    code = "post_published"
    status_code = 409


class PostPublishingError(ApplicationError):
    code = "post_publishing"
    status_code = 409


class NothingToUndoError(ApplicationError):
    code = "nothing_to_undo"
    status_code = 409


class ChannelUnavailableError(ApplicationError):
    code = "channel_unavailable"


class TimeInPastError(ApplicationError):
    code = "time_in_past"


class TimeNeedsConfirmationError(ApplicationError):
    """`details` holds the `kind` and `label` of the warning."""

    code = "time_needs_confirmation"
    status_code = 409


class NothingToRewriteError(ApplicationError):
    code = "nothing_to_rewrite"


class RewriteNotShorterError(ApplicationError):
    code = "rewrite_not_shorter"
    status_code = 422


class SlotTakenError(ApplicationError):
    code = "slot_taken"
    status_code = 409
