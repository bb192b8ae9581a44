from weekvoice.core.errors import ApplicationError


class CodeIncorrectError(ApplicationError):
    code = "code_incorrect"


class CodeExpiredError(ApplicationError):
    """The code is too old, was already used, or has no attempts left."""

    code = "code_expired"
