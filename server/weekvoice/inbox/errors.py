from weekvoice.core.errors import ApplicationError


class CommentClosedError(ApplicationError):
    code = "comment_closed"
    status_code = 409


class ReplyInProgressError(ApplicationError):
    code = "reply_in_progress"
    status_code = 409


class ReplyOutcomeUnknownError(ApplicationError):
    code = "reply_outcome_unknown"
    status_code = 409


class ReplyRefusedError(ApplicationError):
    code = "reply_refused"
    status_code = 409


class ReplyTooLongError(ApplicationError):
    code = "reply_too_long"


class ReplyPlaceholderError(ApplicationError):
    code = "reply_has_placeholder"
