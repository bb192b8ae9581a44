from django.urls import path

from weekvoice.api.competitors import views

urlpatterns = [
    path("competitors", views.CompetitorListView.as_view()),
    path("competitors/<uuid:competitor_id>", views.CompetitorView.as_view()),
]
