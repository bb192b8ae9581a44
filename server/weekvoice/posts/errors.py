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
