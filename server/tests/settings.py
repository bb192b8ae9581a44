from dev.settings import *  # noqa: F403

CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
PUSH_GATEWAY = "dev.push.RecordingPushGateway"

# Tests never reach the model that a developer's environment names.
LLM_BASE_URL = ""
LLM_MODEL = "stand-in"
LLM_API_KEY = "stand-in-key"
