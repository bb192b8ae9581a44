from weekvoice.core.errors import ApplicationError


class NoActiveChannelError(ApplicationError):
    code = "no_active_channel"
    status_code = 409


class NoMaterialError(ApplicationError):
    code = "no_material"
    status_code = 409


class GenerationInterruptedError(ApplicationError):
    """Its code is the failure reason of a job slot whose worker died or raised unexpectedly."""

    code = "generation_interrupted"
    status_code = 503
