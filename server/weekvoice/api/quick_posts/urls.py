from django.urls import path

from weekvoice.api.quick_posts import views

urlpatterns = [
    path("quick-posts", views.QuickPostView.as_view()),
    path("quick-posts/check", views.QuickPostCheckView.as_view()),
]
