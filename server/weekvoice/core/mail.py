from django.core.mail import send_mail

from weekvoice.core.database import release_connection
from weekvoice.core.errors import MailUnavailableError


def send_email(*, recipient: str, subject: str, body: str) -> None:
    """Sends plain text over SMTP. Line breaks in `subject` become spaces."""
    release_connection()
    try:
        send_mail(" ".join(subject.split()), body, None, [recipient])
    except OSError as error:
        raise MailUnavailableError(f"SMTP delivery failed with {type(error).__name__}") from error
