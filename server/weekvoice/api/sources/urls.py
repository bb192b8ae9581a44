from django.urls import path

from weekvoice.api.sources import views

urlpatterns = [
    path("source-providers", views.SourceProviderListView.as_view()),
    path("source-authorizations", views.SourceAuthorizationView.as_view()),
    path("sources", views.SourceListView.as_view()),
    path("sources/<uuid:source_id>", views.SourceView.as_view()),
    path("sources/<uuid:source_id>/details", views.SourceDetailsView.as_view()),
    path("sources/<uuid:source_id>/brands", views.SourceBrandsView.as_view()),
    path("sources/<uuid:source_id>/credential", views.SourceCredentialView.as_view()),
    path("sources/<uuid:source_id>/sync", views.SourceSyncView.as_view()),
]
