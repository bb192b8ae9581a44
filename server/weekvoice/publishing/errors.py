from weekvoice.core.errors import ApplicationError


class NoAccountFoundError(ApplicationError):
    code = "no_account_found"


class AccountMismatchError(ApplicationError):
    code = "account_mismatch"


class ChannelNotConnectedError(ApplicationError):
    code = "channel_not_connected"
    status_code = 409


class HistoryUnavailableError(ApplicationError):
    code = "history_unavailable"
    status_code = 409


class BrandPausedError(ApplicationError):
    code = "brand_paused"
    status_code = 409


class OutcomeCheckRequiredError(ApplicationError):
    code = "outcome_check_required"
    status_code = 409
