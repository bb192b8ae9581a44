from django.urls import path

from weekvoice.api.exports import views

urlpatterns = [
    path("notion-export", views.NotionExportView.as_view()),
    path("notion-export/authorization", views.NotionAuthorizationView.as_view()),
    path("notion-export/pages", views.NotionPageListView.as_view()),
    path("notion-export/runs", views.NotionRunView.as_view()),
]
