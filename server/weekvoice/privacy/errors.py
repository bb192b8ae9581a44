from weekvoice.core.errors import ApplicationError


class OwnershipTransferRequiredError(ApplicationError):
    code = "ownership_transfer_required"
    status_code = 409
