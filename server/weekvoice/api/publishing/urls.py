from django.urls import path

from weekvoice.api.publishing import views

urlpatterns = [
    path("posts/<uuid:post_id>/publication", views.PublicationView.as_view()),
    path("posts/<uuid:post_id>/retry", views.RetryView.as_view()),
    path("posts/<uuid:post_id>/mark-published", views.MarkPublishedView.as_view()),
]
