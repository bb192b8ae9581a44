from weekvoice.core.errors import ApplicationError


class ExportTooLargeError(ApplicationError):
    code = "post_export_too_large"
    status_code = 413


class ExportEncodingError(ApplicationError):
    code = "post_export_encoding"


class ExportArchiveError(ApplicationError):
    code = "post_export_archive_damaged"


class ExportFileMissingError(ApplicationError):
    code = "post_export_file_missing"


class ExportColumnMissingError(ApplicationError):
    code = "post_export_column_missing"


class ExportRowError(ApplicationError):
    code = "post_export_row_malformed"
