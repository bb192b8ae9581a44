from weekvoice.core.errors import ApplicationError


class UnknownTimeZoneError(ApplicationError):
    code = "unknown_time_zone"


class NoPostingDayError(ApplicationError):
    code = "no_posting_day"


class UnknownHolidayRegionError(ApplicationError):
    code = "unknown_holiday_region"


class TooManyBrandsError(ApplicationError):
    code = "too_many_brands"


class TooManyChannelsError(ApplicationError):
    code = "too_many_channels"
