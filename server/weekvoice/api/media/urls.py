from django.urls import path

from weekvoice.api.media import file_views

urlpatterns = [
    path(
        "media/<uuid:media_id>/<slug:variant>/<int:expiry_timestamp>/<slug:signature>",
        file_views.serve_media_file,
    ),
]
