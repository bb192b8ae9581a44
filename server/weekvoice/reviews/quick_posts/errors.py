from weekvoice.core.errors import ApplicationError


class QuickPostBlockedError(ApplicationError):
    """`details` lists the `channels` that have blockers."""

    code = "quick_post_blocked"
    status_code = 409


class QuickPostAlreadySentError(ApplicationError):
    code = "quick_post_already_sent"
    status_code = 409
