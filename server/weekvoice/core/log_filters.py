import logging


class RoutePatternFilter(logging.Filter):
    """Replaces the request path in a log record with its route, since paths can hold tokens."""

    def filter(self, record: logging.LogRecord) -> bool:
        request = getattr(record, "request", None)
        if request is not None and isinstance(record.args, tuple):
            route = request.resolver_match.route if request.resolver_match else "<unknown route>"
            record.args = tuple(route if value == request.path else value for value in record.args)
        return True
