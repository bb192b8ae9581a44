from django.urls import path

from weekvoice.api.inbox import views

urlpatterns = [
    path("inbox", views.InboxView.as_view()),
    path("inbox/summary", views.InboxSummaryView.as_view()),
    path("inbox/<uuid:comment_id>/draft", views.ReplyDraftView.as_view()),
    path("inbox/<uuid:comment_id>/suggestion", views.ReplySuggestionView.as_view()),
    path("inbox/<uuid:comment_id>/reply", views.ReplyView.as_view()),
    path("inbox/<uuid:comment_id>/dismissal", views.CommentDismissalView.as_view()),
]
