from django.urls import path

from weekvoice.api.ideas import views

urlpatterns = [
    path("ideas", views.IdeaListView.as_view()),
    path("ideas/<uuid:idea_id>", views.IdeaView.as_view()),
    path("ideas/<uuid:idea_id>/text", views.IdeaTextView.as_view()),
    path("ideas/<uuid:idea_id>/assignment", views.IdeaAssignmentView.as_view()),
    path("ideas/<uuid:idea_id>/dismissal", views.IdeaDismissalView.as_view()),
    path("ideas/<uuid:idea_id>/accept", views.IdeaAcceptanceView.as_view()),
    path("ideas/<uuid:idea_id>/split", views.IdeaSplitView.as_view()),
]
