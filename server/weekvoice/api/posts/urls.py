from django.urls import path

from weekvoice.api.posts import revision_views, views

urlpatterns = [
    path("posts", views.PostListView.as_view()),
    path("posts/<uuid:post_id>", views.PostView.as_view()),
    path("posts/<uuid:post_id>/time", views.PostTimeView.as_view()),
    path("posts/<uuid:post_id>/slot", views.PostSlotView.as_view()),
    path("posts/<uuid:post_id>/duplicate", views.PostDuplicateView.as_view()),
    path("posts/<uuid:post_id>/revisions", revision_views.PostRevisionView.as_view()),
    path("posts/<uuid:post_id>/undo", revision_views.PostUndoView.as_view()),
    path("posts/<uuid:post_id>/opening-line", revision_views.OpeningLineView.as_view()),
    path("posts/<uuid:post_id>/replace-placeholder", revision_views.PlaceholderView.as_view()),
    path("posts/<uuid:post_id>/rewrite", revision_views.PostRewriteView.as_view()),
]
