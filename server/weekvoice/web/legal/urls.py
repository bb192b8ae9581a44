from django.urls import path

from weekvoice.web.legal import views

urlpatterns = [path("legal/<slug:page>", views.serve_legal_page, name="legal-page")]
