from django.urls import path

from weekvoice.api.review_links import client_views, views

urlpatterns = [
    path("review-links", views.ReviewLinkListView.as_view()),
    path("review-links/<uuid:link_id>", views.ReviewLinkView.as_view()),
    path("reviews/<str:token>", client_views.ClientReviewView.as_view()),
    path("reviews/<str:token>/comment", client_views.ClientCommentView.as_view()),
    path("reviews/<str:token>/approve", client_views.ClientApprovalView.as_view()),
    path("reviews/<str:token>/approve-all", client_views.ClientBatchApprovalView.as_view()),
    path("reviews/<str:token>/request-changes", client_views.ClientChangeRequestView.as_view()),
]
