import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.core.asgi import get_asgi_application

from weekvoice.core.body_limit import limit_body_size
from weekvoice.core.media_type_headers import validate_media_type_headers

# A request has to fail quickly while PostgreSQL is down; a job can wait longer.
os.environ.setdefault("DATABASE_POOL_TIMEOUT_SECONDS", "3")

http_application = limit_body_size(validate_media_type_headers(get_asgi_application()))

# These modules import models, which need the app registry that the call above populates.
from weekvoice.api.live.routing import websocket_urlpatterns  # noqa: E402
from weekvoice.api.preloading import preload_data  # noqa: E402

if settings.PRELOADS_DATA:
    preload_data()

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_urlpatterns)}
)
