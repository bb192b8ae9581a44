from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.core.asgi import get_asgi_application

from weekvoice.core.body_limit import limit_body_size

http_application = limit_body_size(get_asgi_application(), settings.MAX_REQUEST_BYTE_COUNT)

# The consumers import models, which need the app registry that the call above populates.
from weekvoice.api.live.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_urlpatterns)}
)
