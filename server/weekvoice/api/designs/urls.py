from django.urls import path

from weekvoice.api.designs import views

urlpatterns = [
    path("design-connection", views.DesignConnectionView.as_view()),
    path("design-connection/authorization", views.DesignAuthorizationView.as_view()),
    path("designs", views.DesignListView.as_view()),
    path("design-exports", views.DesignExportView.as_view()),
    path("design-exports/<slug:export_id>/import", views.DesignImportView.as_view()),
]
