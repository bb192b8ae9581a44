from django.urls import path

from weekvoice.api.brands import option_views, views

urlpatterns = [
    path("brands", views.BrandListView.as_view()),
    path("brands/<uuid:brand_id>", views.BrandView.as_view()),
    path("channels", views.ChannelListView.as_view()),
    path("channels/<uuid:channel_id>", views.ChannelView.as_view()),
    path("network-limits", option_views.NetworkLimitsView.as_view()),
    path("brand-options", option_views.BrandOptionsView.as_view()),
    path("holiday-countries/<str:country>/regions", option_views.HolidayRegionsView.as_view()),
]
