from django.urls import path, re_path

from weekvoice.web.review import assets, views

urlpatterns = [
    re_path(r"^review/fonts/(?P<weight>Regular|Bold)\.ttf$", assets.serve_font, name="review-font"),
    re_path(r"^review/logos/(?P<file_name>[\w.-]+)$", assets.serve_logo, name="review-logo"),
    path("review/<str:token>", views.serve_review_page, name="review-page"),
]
