from django.urls import include, path

urlpatterns = [
    path("", include("weekvoice.web.legal.urls")),
    path("", include("weekvoice.web.review.urls")),
]
