from collections.abc import Callable
from datetime import timedelta
from typing import TYPE_CHECKING

from celery import current_app, shared_task
from celery.schedules import crontab

if TYPE_CHECKING:
    from celery import Task


def register_periodic_task(
    schedule: timedelta | crontab,
) -> Callable[[Callable[[], None]], "Task[[], None]"]:
    """Decorator that declares a Celery task and adds it to the beat schedule.

    A run with a `timedelta` schedule expires when the next is due, so an outage leaves no backlog.
    """

    def register_task(function: Callable[[], None]) -> "Task[[], None]":
        name = f"{function.__module__}.{function.__name__}"
        options = {"expires": schedule.total_seconds()} if isinstance(schedule, timedelta) else {}
        entry = {"task": name, "schedule": schedule, "options": options}
        current_app.conf.beat_schedule[name] = entry
        return shared_task(name=name)(function)

    return register_task
