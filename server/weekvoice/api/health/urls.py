from django.urls import path

from weekvoice.api.health import views

urlpatterns = [path("health", views.HealthView.as_view())]
