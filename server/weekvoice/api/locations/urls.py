from django.urls import path

from weekvoice.api.locations import views

urlpatterns = [
    path("cities", views.CityListView.as_view()),
    path("locations", views.LocationListView.as_view()),
    path("locations/home", views.HomeCityView.as_view()),
    path("locations/device", views.DeviceReadingView.as_view()),
    path("locations/rejections", views.RejectionListView.as_view()),
    path("locations/<uuid:location_id>", views.LocationView.as_view()),
]
