from django.urls import path

from weekvoice.api.live.consumer import LiveConsumer

websocket_urlpatterns = [path("api/v1/live", LiveConsumer.as_asgi())]
