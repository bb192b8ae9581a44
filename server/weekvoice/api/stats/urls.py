from django.urls import path

from weekvoice.api.stats import analytics_views, views

urlpatterns = [
    path("stats", views.StatsView.as_view()),
    path("stats/posts", views.PostStatsView.as_view()),
    path("analytics-connections", analytics_views.AnalyticsConnectionListView.as_view()),
    path("analytics-authorizations", analytics_views.AnalyticsAuthorizationView.as_view()),
    path(
        "analytics-authorizations/properties", analytics_views.AnalyticsPropertyListView.as_view()
    ),
    path(
        "brands/<uuid:brand_id>/analytics-connection",
        analytics_views.AnalyticsConnectionView.as_view(),
    ),
]
