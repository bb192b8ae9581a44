from weekvoice.core.errors import ApplicationError


class IdeaTooLongError(ApplicationError):
    code = "idea_too_long"


class IdeaClosedError(ApplicationError):
    code = "idea_closed"
    status_code = 409


class IdeaNeedsTextError(ApplicationError):
    code = "idea_needs_text"
    status_code = 409


class IdeaNotSplittableError(ApplicationError):
    code = "idea_not_splittable"
    status_code = 409


class IdeaNeedsChannelError(ApplicationError):
    code = "idea_needs_channel"
    status_code = 409
