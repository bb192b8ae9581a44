from weekvoice.core.errors import ApplicationError


class HomeCityRequiredError(ApplicationError):
    code = "home_city_required"
    status_code = 409
