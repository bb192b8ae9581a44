from weekvoice.core.errors import ApplicationError


class MediaNotFoundError(ApplicationError):
    code = "media_not_found"


class MediaIdConflictError(ApplicationError):
    code = "media_id_conflict"
    status_code = 409


class UnsupportedMediaError(ApplicationError):
    code = "unsupported_media"


class UnreadableImageError(ApplicationError):
    code = "unreadable_image"


class UnreadableVideoError(ApplicationError):
    code = "unreadable_video"


class MediaTooLargeError(ApplicationError):
    code = "media_too_large"
    status_code = 413


class TooManyPixelsError(ApplicationError):
    code = "too_many_pixels"


class MediaStorageFullError(ApplicationError):
    code = "media_storage_full"
    status_code = 409


class NotAnImageError(ApplicationError):
    code = "not_an_image"


class TextCardEmptyError(ApplicationError):
    code = "text_card_empty"


class TextCardScriptError(ApplicationError):
    code = "text_card_unsupported_script"


class TextCardPlaceholderError(ApplicationError):
    code = "text_card_placeholder"


class DesignToolNotConnectedError(ApplicationError):
    code = "design_tool_not_connected"
    status_code = 409


class DesignLicenseRequiredError(ApplicationError):
    code = "design_license_required"
    status_code = 409


class DesignApprovalRequiredError(ApplicationError):
    code = "design_approval_required"
    status_code = 409


class DesignNotExportableError(ApplicationError):
    code = "design_not_exportable"
    status_code = 409
