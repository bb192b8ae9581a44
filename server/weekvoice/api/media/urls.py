from django.urls import path

from weekvoice.api.media import file_views, views

urlpatterns = [
    path("media-limits", views.MediaLimitsView.as_view()),
    path("media", views.MediaUploadView.as_view()),
    path("media/text-cards", views.TextCardView.as_view()),
    path("media/<uuid:media_id>/alt-text", views.AltTextView.as_view()),
    path("media/<uuid:media_id>/framing", views.FramingView.as_view()),
    path(
        "media/<uuid:media_id>/<slug:variant>/<int:expiry_timestamp>/<slug:signature>",
        file_views.serve_media_file,
    ),
    path("posts/<uuid:post_id>/text-card", views.PostTextCardView.as_view()),
]
