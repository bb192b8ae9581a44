"""Production settings. A variable without a default is required at start-up."""

from config.env import env
from config.settings.backends import build_caches, build_channel_layers, build_databases
from config.settings.base import *  # noqa: F403

SECRET_KEY = env.str("SECRET_KEY")
SECRET_KEY_FALLBACKS = env.list("SECRET_KEY_FALLBACKS", default=[])
FIELD_ENCRYPTION_KEYS = env.list("FIELD_ENCRYPTION_KEYS")

PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = [env.url("PUBLIC_URL").hostname]
OPERATOR_NAME = env.str("OPERATOR_NAME")
OPERATOR_EMAIL = env.str("OPERATOR_EMAIL")

DATABASES = build_databases(env.str("DATABASE_URL"))
REDIS_URL = env.str("REDIS_URL")
CACHES = build_caches(REDIS_URL)
CHANNEL_LAYERS = build_channel_layers(REDIS_URL)
CELERY_BROKER_URL = REDIS_URL

vars().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")
EMAIL_TIMEOUT = 10

LLM_BASE_URL = env.str("LLM_BASE_URL")
LLM_MODEL = env.str("LLM_MODEL")
LLM_API_KEY = env.str("LLM_API_KEY")

BILLING_CHECKOUT_URL = env.str("BILLING_CHECKOUT_URL", default="")
BILLING_WEBHOOK_SECRET = env.str("BILLING_WEBHOOK_SECRET", default="")

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
