from weekvoice.core.errors import ApplicationError


class InvalidHandleError(ApplicationError):
    code = "competitor_handle_invalid"


class CompetitorNotFoundError(ApplicationError):
    code = "competitor_not_found"


class CompetitorExistsError(ApplicationError):
    code = "competitor_exists"
    status_code = 409


class CompetitorLimitError(ApplicationError):
    code = "competitor_limit_reached"
    status_code = 409


class InstagramRequiredError(ApplicationError):
    code = "instagram_required"
    status_code = 409
