"""Production settings. A missing, empty or malformed required variable stops the start-up."""

from urllib.parse import urlsplit

from config.env import env
from config.settings import validation
from config.settings.backends import build_caches, build_channel_layers, build_databases
from config.settings.base import *  # noqa: F403

SECRET_KEY = validation.read_secret("SECRET_KEY", min_length=50)
SECRET_KEY_FALLBACKS = env.list("SECRET_KEY_FALLBACKS", default=[])
FIELD_ENCRYPTION_KEYS = validation.read_fernet_keys("FIELD_ENCRYPTION_KEYS")

PUBLIC_URL = validation.read_origin("PUBLIC_URL")
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]
OPERATOR_NAME = validation.read_text("OPERATOR_NAME")
OPERATOR_EMAIL = validation.read_email_address("OPERATOR_EMAIL")

DATABASES = build_databases(
    validation.read_url("DATABASE_URL", ["postgres", "postgresql"]),
    pool_timeout_seconds=env.float("DATABASE_POOL_TIMEOUT_SECONDS", default=15),
)
REDIS_URL = validation.read_url("REDIS_URL", ["redis", "rediss"])
CACHES = build_caches(REDIS_URL)
CHANNEL_LAYERS = build_channel_layers(REDIS_URL)
CELERY_BROKER_URL = REDIS_URL

# The other schemes of django-environ would write sign-in codes to the log or to files.
EMAIL_URL = validation.read_url("EMAIL_URL", ["smtp", "smtp+tls", "smtp+ssl"])
vars().update(env.email_url_config(EMAIL_URL))
DEFAULT_FROM_EMAIL = validation.read_email_address("DEFAULT_FROM_EMAIL", allows_display_name=True)
EMAIL_TIMEOUT = 10

LLM_BASE_URL = validation.read_url("LLM_BASE_URL", ["https", "http"]).rstrip("/")
LLM_MODEL = validation.read_text("LLM_MODEL")
LLM_API_KEY = validation.read_text("LLM_API_KEY")

BILLING_CHECKOUT_URL = BILLING_WEBHOOK_SECRET = ""
if validation.is_set("BILLING_CHECKOUT_URL"):
    BILLING_CHECKOUT_URL = validation.read_url("BILLING_CHECKOUT_URL", ["https"])
if BILLING_CHECKOUT_URL or validation.is_set("BILLING_WEBHOOK_SECRET"):
    BILLING_WEBHOOK_SECRET = validation.read_secret("BILLING_WEBHOOK_SECRET", min_length=32)

PRELOADS_DATA = True

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
