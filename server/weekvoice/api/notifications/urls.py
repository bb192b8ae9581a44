from django.urls import path

from weekvoice.api.notifications import views

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("devices", views.DeviceView.as_view()),
]
