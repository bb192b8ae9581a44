"""Settings shared by every environment. Secrets and addresses are in `production`."""

from datetime import timedelta
from typing import Any

from config.env import SERVER_DIRECTORY, env
from config.providers import registry
from config.settings.jobs import *  # noqa: F403
from config.settings.llm import *  # noqa: F403
from config.settings.publishing import *  # noqa: F403
from config.settings.uploads import *  # noqa: F403

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "weekvoice.core",
    "weekvoice.accounts",
    "weekvoice.notifications",
    "weekvoice.workspaces",
    "weekvoice.connections",
    "weekvoice.brands",
    "weekvoice.uploads",
    "weekvoice.masking",
    "weekvoice.llm",
    "weekvoice.sources",
    "weekvoice.locations",
    "weekvoice.ideas",
    "weekvoice.posts",
    "weekvoice.stats",
    "weekvoice.scheduling",
    "weekvoice.voice",
    "weekvoice.reviews",
    "weekvoice.publishing",
    "weekvoice.drafting",
    "weekvoice.inbox",
    "weekvoice.reports",
    "weekvoice.privacy",
    "weekvoice.web",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "weekvoice.core.compression.BufferedGZipMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
# Trades a slower start of the API process for fast first requests.
PRELOADS_DATA = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

TIME_ZONE = "UTC"
LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("de", "Deutsch"), ("hu", "Magyar")]
FONT_DIRECTORY = SERVER_DIRECTORY / "weekvoice" / "core" / "fonts"

# Holds an idea of 200,000 characters even when the client escapes each as a surrogate pair.
DATA_UPLOAD_MAX_MEMORY_SIZE = 3 * 1024 * 1024

# Exact "host:port" values that user-supplied URLs may reach although they are not public.
PRIVATE_ADDRESS_ALLOWLIST: list[str] = env.list("PRIVATE_ADDRESS_ALLOWLIST", default=[])
# PEM file with additional certificate authorities for IMAP servers.
IMAP_CA_FILE: str = env.str("IMAP_CA_FILE", default="")
MASKING_CACHE_DIRECTORY: str = env.str(
    "MASKING_CACHE_DIRECTORY", default=str(SERVER_DIRECTORY / "var" / "cache")
)

PROVIDER_URLS = registry.PROVIDER_URLS
OAUTH_CLIENTS = registry.OAUTH_CLIENTS
APP_URL_SCHEME = "weekvoice"
OAUTH_RETURN_URL = f"{APP_URL_SCHEME}://oauth"
PUSH_GATEWAY = "weekvoice.notifications.gateway.WebSocketPushGateway"
WRITE_RATE = "1200/minute"
SIGN_IN_IP_RATE = "60/hour"
SIGN_IN_ADDRESS_RATE = "6/hour"

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "weekvoice.api.common.authentication.SessionJWTAuthentication"
    ],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["weekvoice.api.common.json_codec.CamelCaseParser"],
    "DEFAULT_RENDERER_CLASSES": ["weekvoice.api.common.json_codec.CamelCaseRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "weekvoice.api.common.exception_handler.handle_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", default=1),
    "URL_FORMAT_OVERRIDE": None,
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=30),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=90),
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Weekvoice API",
    "VERSION": "1.0.0",
    "SERVERS": [{"url": "/api/v1"}],
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "SCHEMA_PATH_PREFIX_TRIM": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "weekvoice.api.common.schema.add_error_responses",
        "weekvoice.api.common.schema.camelize_schema",
    ],
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "plain": {
            "class": "weekvoice.core.log_redaction.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        # Without handlers of their own, these go through the redacting formatter.
        "django": {"handlers": []},
        "uvicorn": {"handlers": [], "propagate": True, "level": "WARNING"},
        # Its lines hold paths, and paths hold tokens.
        "uvicorn.access": {"handlers": [], "propagate": False},
        "weekvoice": {"level": "INFO"},
    },
}
