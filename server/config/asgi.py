import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

from weekvoice.core.body_limit import limit_body_size

# A request has to fail quickly while PostgreSQL is down; a job can wait longer.
os.environ.setdefault("DATABASE_POOL_TIMEOUT_SECONDS", "3")

http_application = limit_body_size(get_asgi_application())

# The consumers import models, which need the app registry that the call above populates.
from weekvoice.api.live.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_urlpatterns)}
)
