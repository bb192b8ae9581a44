from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_GET

from weekvoice.connections.authorization import complete_authorization


@require_GET
@never_cache
def handle_oauth_callback(request: HttpRequest, client_name: str) -> HttpResponse:
    """Sends the browser back to the app. A link without `result` means that the flow expired."""
    result_id = complete_authorization(
        client_name=client_name,
        state=request.GET.get("state", ""),
        code=request.GET.get("code", ""),
        error=request.GET.get("error", ""),
    )
    query = f"?result={result_id}" if result_id else ""
    return HttpResponse(status=302, headers={"Location": f"{settings.OAUTH_RETURN_URL}{query}"})
