from django.urls import include, path

urlpatterns = [
    path("api/v1/", include("weekvoice.api.urls")),
    path("", include("weekvoice.web.urls")),
]

handler404 = "weekvoice.api.common.error_views.handle_not_found"
handler400 = "weekvoice.api.common.error_views.handle_bad_request"
handler500 = "weekvoice.api.common.error_views.handle_server_error"
