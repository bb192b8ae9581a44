import logging
from unittest import mock

import pytest
from django.db import IntegrityError, transaction

from weekvoice.core.errors import NotFoundError
from weekvoice.core.log_redaction import RedactingFormatter
from weekvoice.ideas.models import Idea
from weekvoice.notifications.tasks import send_notification_email

SECRET = "confidential-value"
logger = logging.getLogger("weekvoice.tests")


@pytest.fixture
def read_log(caplog):
    return lambda: "\n".join(map(RedactingFormatter().format, caplog.records))


def raise_chained_error(*_args, **_options):
    try:
        int(SECRET)
    except ValueError as error:
        raise KeyError(SECRET) from error


@pytest.mark.parametrize("path", ["/review/{}", "/review/{}…", "/api/v1/reviews/{}", "/other/{}"])
def test_request_path_is_omitted(anonymous_client, read_log, path):
    anonymous_client.get(path.format(SECRET))

    assert "Not Found" in read_log()
    assert SECRET not in read_log()


def test_view_failure_keeps_traceback_without_messages(client, read_log):
    client.raise_request_exception = False

    with mock.patch("weekvoice.api.privacy.views.delete_account", raise_chained_error):
        client.delete("/api/v1/account")

    assert "in raise_chained_error" in read_log()
    assert SECRET not in read_log()


def test_database_error_names_table_without_row(workspace, read_log):
    with pytest.raises(IntegrityError) as error_info:
        Idea.objects.create(workspace=workspace, text=SECRET, word_count=-1)

    logger.error("saving failed: %s", error_info.value, exc_info=error_info.value)

    assert "CheckViolation: table=ideas_idea" in read_log()
    assert SECRET not in read_log()


def test_task_failure_names_task_without_arguments(db, read_log):
    send_notification_email.apply([SECRET], throw=False)

    assert "Task weekvoice.notifications.tasks.send_notification_email" in read_log()
    assert SECRET not in read_log()


def test_commit_hook_failure_omits_message(db, django_capture_on_commit_callbacks, read_log):
    with django_capture_on_commit_callbacks(execute=True):
        transaction.on_commit(raise_chained_error, robust=True)

    assert "KeyError" in read_log()
    assert SECRET not in read_log()


def test_message_of_another_library_is_omitted(read_log):
    logging.getLogger("trafilatura.core").warning(f"discarding data: {SECRET}")

    assert read_log().startswith("message of test_log_redaction.py:")
    assert SECRET not in read_log()


def test_message_of_own_error_is_kept(read_log):
    logger.warning("%s", NotFoundError("post_id=7 is missing"))

    assert read_log() == "weekvoice.core.errors.NotFoundError: post_id=7 is missing"
