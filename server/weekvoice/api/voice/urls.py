from django.urls import path

from weekvoice.api.voice import views

urlpatterns = [
    path("brands/<uuid:brand_id>/voice", views.VoiceProfileView.as_view()),
    path("brands/<uuid:brand_id>/voice/edits", views.LearnedEditsView.as_view()),
    path("brands/<uuid:brand_id>/voice/samples", views.VoiceSampleListView.as_view()),
    path("brands/<uuid:brand_id>/voice/samples/<uuid:sample_id>", views.VoiceSampleView.as_view()),
    path("brands/<uuid:brand_id>/voice/linkedin-export", views.PostExportView.as_view()),
]
