from weekvoice.core.errors import ApplicationError


class NotionNotConnectedError(ApplicationError):
    code = "notion_not_connected"
    status_code = 409
