from django.urls import path

from weekvoice.api.weeks import views

urlpatterns = [
    path("weeks/opening", views.OpeningWeekView.as_view()),
    path("weeks/overview", views.WeekOverviewView.as_view()),
    path("weeks/generate", views.GenerationView.as_view()),
    path("generation-jobs/<uuid:job_id>", views.GenerationJobView.as_view()),
    path("posts/<uuid:post_id>/dismiss-material", views.MaterialDismissalView.as_view()),
    path("posts/<uuid:post_id>/prompt-records", views.PromptRecordListView.as_view()),
    path("free-slots", views.FreeSlotListView.as_view()),
]
