import secrets
from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from weekvoice.accounts.errors import CodeExpiredError, CodeIncorrectError
from weekvoice.accounts.models import SignInCode, User
from weekvoice.core.mail import send_email
from weekvoice.core.translation import translate_message

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
TRIAL_DURATION = timedelta(days=14)


def hash_code(email: str, code: str) -> str:
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()


def send_sign_in_code(*, email: str, locale: str) -> None:
    email = email.lower()
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    # Sent first, so that an SMTP failure leaves the previous code valid.
    send_email(
        recipient=email,
        subject=translate_message(locale, "accounts.code_subject", code=code),
        body=translate_message(
            locale, "accounts.code_body", code=code, minutes=CODE_LIFETIME_MINUTES
        ),
    )
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": hash_code(email, code),
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            "attempt_count": 0,
        },
    )


def consume_code(email: str, code: str) -> None:
    usable_codes = SignInCode.objects.filter(
        email=email, expires_at__gt=timezone.now(), attempt_count__lt=MAX_ATTEMPT_COUNT
    )
    with transaction.atomic():
        stored_code = usable_codes.select_for_update().first()
        if stored_code is None:
            raise CodeExpiredError("email has no usable sign-in code")
        if constant_time_compare(stored_code.code_hash, hash_code(email, code)):
            stored_code.delete()
            return
        stored_code.attempt_count += 1
        stored_code.save(update_fields=["attempt_count"])
    # Raised outside the transaction, which would otherwise roll the attempt count back.
    raise CodeIncorrectError("code does not match the one sent to email")


def verify_sign_in_code(*, email: str, code: str, locale: str) -> User:
    """Returns the user of `email`. A new user gets `locale` and starts the trial."""
    email = email.lower()
    consume_code(email, code)
    now = timezone.now()
    user, _ = User.objects.get_or_create(
        email=email,
        defaults={
            "locale": locale,
            "password": make_password(None),
            "created_at": now,
            "trial_ends_at": now + TRIAL_DURATION,
        },
    )
    return user
