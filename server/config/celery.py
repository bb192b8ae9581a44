import os

from celery import Celery

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
# System checks import every view; workers need none of them.
os.environ.setdefault("CELERY_SKIP_CHECKS", "true")

app = Celery("weekvoice")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
