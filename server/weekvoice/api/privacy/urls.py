from django.urls import path

from weekvoice.api.privacy import views

urlpatterns = [
    path("account", views.AccountView.as_view()),
    path("account/exports", views.ExportLinkView.as_view()),
    path("account/exports/<str:token>", views.ExportView.as_view(), name="data-export"),
]
