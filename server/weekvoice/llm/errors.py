from weekvoice.core.errors import ApplicationError


class LlmError(ApplicationError):
    """The model cannot be reached at the moment. Subclasses name the other failures."""

    code = "llm_unavailable"
    status_code = 503


class LlmMisconfiguredError(LlmError):
    """The key, quota, model name or request body needs the operator's attention."""

    code = "llm_misconfigured"


class LlmInvalidOutputError(LlmError):
    code = "llm_invalid_output"


class LlmRefusedError(LlmError):
    code = "llm_refused"
    status_code = 422
