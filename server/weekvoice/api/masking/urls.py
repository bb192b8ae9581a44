from django.urls import path

from weekvoice.api.masking import views

urlpatterns = [
    path("sensitive-terms", views.SensitiveTermListView.as_view()),
    path("sensitive-terms/<uuid:term_id>", views.SensitiveTermView.as_view()),
    path("masking/preview", views.MaskingPreviewView.as_view()),
]
