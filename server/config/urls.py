from django.urls import include, path

urlpatterns = [
    path("api/v1/", include("weekvoice.api.urls")),
    path("", include("weekvoice.web.urls")),
]

handler404 = "weekvoice.api.common.error_views.handle_not_found"
