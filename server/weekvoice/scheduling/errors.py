from weekvoice.core.errors import ApplicationError


class NoFreeSlotError(ApplicationError):
    code = "no_free_slot"
    status_code = 409
