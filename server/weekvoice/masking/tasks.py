from typing import Any

from celery.signals import celeryd_after_setup

from weekvoice.masking.lexicon.loading import load_lexicons


@celeryd_after_setup.connect
def preload_lexicons(instance: Any, **_arguments: Any) -> None:
    """Spares a worker's first draft the loading time. The publishing worker masks nothing."""
    application = instance.app
    if application.conf.task_default_queue in application.amqp.queues.consume_from:
        load_lexicons()
