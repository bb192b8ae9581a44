from django.urls import include, path

urlpatterns = [
    path("api/v1/", include("weekvoice.api.urls")),
    path("", include("weekvoice.web.urls")),
]
