from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse
from django.utils.translation import get_language_from_request
from django.views.decorators.http import require_safe
from django.views.decorators.vary import vary_on_headers

from weekvoice.core.models import Language
from weekvoice.core.translation import translate_message
from weekvoice.web.rendering import render_page

PAGES = ("privacy", "terms", "deletion")


def choose_language(request: HttpRequest) -> str:
    language = request.GET.get("language", "")
    return language if language in Language.values else get_language_from_request(request)


@require_safe
@vary_on_headers("Accept-Language")
def serve_legal_page(request: HttpRequest, page: str) -> HttpResponse:
    if page not in PAGES:
        raise Http404
    language = choose_language(request)
    titles = {name: translate_message(language, f"privacy.{name}_title") for name in PAGES}
    context = {
        "language": language,
        "languages": settings.LANGUAGES,
        "page": page,
        "title": titles[page],
        "titles": titles,
        "operator_name": settings.OPERATOR_NAME,
        "operator_email": settings.OPERATOR_EMAIL,
    }
    return render_page(f"legal/{language}/{page}.html", context, 200)
