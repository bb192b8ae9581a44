from django.urls import path

from weekvoice.api.connections import views

urlpatterns = [path("oauth/<slug:client_name>/callback", views.handle_oauth_callback)]
