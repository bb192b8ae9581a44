"""Development settings: every outside service is the stand-in server on loopback."""

from copy import deepcopy

from config.env import SERVER_DIRECTORY, env
from config.settings import base
from config.settings.backends import build_caches, build_channel_layers, build_databases
from config.settings.base import *  # noqa: F403
from dev.standins.urls import redirect_provider_urls

API_PORT: int = env.int("API_PORT", default=8000)
STANDIN_PORT: int = env.int("STANDIN_PORT", default=8090)
SMTP_PORT: int = env.int("SMTP_PORT", default=8025)
IMAP_PORT: int = env.int("IMAP_PORT", default=SMTP_PORT + 10)
METRO_PORT: int = env.int("METRO_PORT", default=8081)
STANDIN_URL = f"http://127.0.0.1:{STANDIN_PORT}"

SECRET_KEY = "development-only-secret-key-of-at-least-fifty-characters"
FIELD_ENCRYPTION_KEYS = ["ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE="]
PUBLIC_URL: str = env.str("PUBLIC_URL", default=f"http://localhost:{API_PORT}")
ALLOWED_HOSTS = ["*"]
OPERATOR_NAME = "Weekvoice Development"
OPERATOR_EMAIL = "hello@weekvoice.example"

INSTALLED_APPS = [*base.INSTALLED_APPS, "corsheaders", "dev"]
# The browser preview is served by Metro, on another origin than the API.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *base.MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "x-workspace-id"]

DATABASES = build_databases(env.str("DATABASE_URL", default="postgres://localhost/weekvoice"))
# The end-to-end tests and the benchmarks each use a database next to the development one.
DATABASES["default"]["NAME"] += env.str("DATABASE_NAME_SUFFIX", default="")
REDIS_URL: str = env.str("REDIS_URL", default="redis://localhost:6379/0")
CACHES = build_caches(REDIS_URL)
CHANNEL_LAYERS = build_channel_layers(REDIS_URL)
CELERY_BROKER_URL = REDIS_URL
# Keeps apart the stacks that share one Redis, such as development and the end-to-end tests.
CACHES["default"]["KEY_PREFIX"] = DATABASES["default"]["NAME"]
CELERY_BROKER_TRANSPORT_OPTIONS = {
    **base.CELERY_BROKER_TRANSPORT_OPTIONS,
    "global_keyprefix": f"{DATABASES['default']['NAME']}:",
}
# Developers need the exception messages that production omits.
LOGGING = deepcopy(base.LOGGING)
LOGGING["formatters"]["plain"]["class"] = "logging.Formatter"

EMAIL_HOST = "127.0.0.1"
EMAIL_PORT = SMTP_PORT
DEFAULT_FROM_EMAIL = f"Weekvoice <{OPERATOR_EMAIL}>"
SIGN_IN_IP_RATE = "5000/hour"
SIGN_IN_ADDRESS_RATE = env.str("SIGN_IN_ADDRESS_RATE", default="20/hour")

LLM_BASE_URL: str = env.str("LLM_BASE_URL", default=f"{STANDIN_URL}/llm/v1")
LLM_MODEL: str = env.str("LLM_MODEL", default="stand-in")
LLM_API_KEY: str = env.str("LLM_API_KEY", default="stand-in-key")

BILLING_CHECKOUT_URL = f"{STANDIN_URL}/checkout"
BILLING_WEBHOOK_SECRET = "development-only-webhook-secret"

PROVIDER_URLS = redirect_provider_urls(base.PROVIDER_URLS, STANDIN_URL)
OAUTH_CLIENTS = {
    name: {"client_id": f"{name}-client-id", "client_secret": f"{name}-client-secret"}
    for name in base.OAUTH_CLIENTS
}
PRIVATE_ADDRESS_ALLOWLIST = [
    *base.PRIVATE_ADDRESS_ALLOWLIST,
    f"127.0.0.1:{STANDIN_PORT}",
    f"127.0.0.1:{IMAP_PORT}",
]
IMAP_CA_FILE = str(SERVER_DIRECTORY.parent / "build" / f"imap-{IMAP_PORT}.pem")

# This page hands the deep link to the preview that opened it, or follows it on a phone.
OAUTH_RETURN_URL = f"{STANDIN_URL}/oauth-return"
SECURE_CROSS_ORIGIN_OPENER_POLICY = None
