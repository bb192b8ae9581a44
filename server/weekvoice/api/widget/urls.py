from django.urls import path

from weekvoice.api.widget import views

urlpatterns = [path("upcoming-posts", views.UpcomingPostListView.as_view())]
