from django.http import HttpRequest, HttpResponseBase
from django.middleware.gzip import GZipMiddleware


class BufferedGZipMiddleware(GZipMiddleware):
    """Skips streamed files: they are compressed already, and gzip would break Range requests."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        return response if response.streaming else super().process_response(request, response)
