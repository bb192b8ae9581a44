from django.urls import path

from weekvoice.api.reviews import views

urlpatterns = [
    path("posts/<uuid:post_id>/submit", views.SubmissionView.as_view()),
    path("posts/<uuid:post_id>/approve", views.ApprovalView.as_view()),
    path("posts/<uuid:post_id>/request-changes", views.ChangeRequestView.as_view()),
    path("posts/<uuid:post_id>/withdraw", views.WithdrawalView.as_view()),
    path("posts/<uuid:post_id>/history", views.HistoryView.as_view()),
    path("posts/<uuid:post_id>/comments", views.CommentView.as_view()),
    path("submissions", views.BatchSubmissionView.as_view()),
    path("approvals", views.BatchApprovalView.as_view()),
    path("review-queue", views.ReviewQueueView.as_view()),
]
