from weekvoice.core.errors import ApplicationError


class TermTooShortError(ApplicationError):
    code = "term_too_short"


class TooManyTermsError(ApplicationError):
    code = "too_many_terms"
