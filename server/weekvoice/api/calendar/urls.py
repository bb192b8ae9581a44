from django.urls import path

from weekvoice.api.calendar import views

urlpatterns = [
    path("calendar", views.CalendarView.as_view()),
    path("blocked-days", views.BlockedDayListView.as_view()),
    path("blocked-days/<uuid:blocked_day_id>", views.BlockedDayView.as_view()),
    path("travel-notices", views.TravelNoticesView.as_view()),
    path("posts/<uuid:post_id>/post-anyway", views.PostAnywayView.as_view()),
    path("posts/<uuid:post_id>/city-flags", views.CityFlagListView.as_view()),
]
