"""IMAP over verified TLS to a public address, with caps on total size and time."""

import imaplib
import socket
import ssl
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from threading import Timer

import httpx
from django.conf import settings

from weekvoice.integrations.errors import CredentialExpiredError, PermanentError, RetryableError
from weekvoice.integrations.public_addresses import connect_public_socket

SOCKET_TIMEOUT_SECONDS = 15
SESSION_TIMEOUT_SECONDS = 60
MAX_SESSION_BYTE_COUNT = 5 * 1024 * 1024
# Response codes of RFC 5530 that do not concern the password.
TRANSIENT_RESPONSE_CODES = ("[UNAVAILABLE]", "[INUSE]", "[LIMIT]", "[SERVERBUG]")


def create_ssl_context() -> ssl.SSLContext:
    """imaplib's default context verifies neither the certificate nor the host name."""
    context = httpx.create_ssl_context()
    if settings.IMAP_CA_FILE:
        context.load_verify_locations(settings.IMAP_CA_FILE)
    return context


class BoundedImapClient(imaplib.IMAP4):
    """Uses an established `connection`, and reads at most `MAX_SESSION_BYTE_COUNT` from it."""

    def __init__(self, connection: ssl.SSLSocket) -> None:
        self.connection = connection
        self.reader = connection.makefile("rb")
        self.byte_count = 0
        super().__init__()

    def open(self, host: str = "", port: int = 0, timeout: float | None = None) -> None:
        self.sock = self.connection

    def shutdown(self) -> None:
        self.reader.close()

    def read(self, size: int) -> bytes:
        self.count_bytes(size)
        return self.reader.read(size)

    def readline(self) -> bytes:
        line = self.reader.readline(MAX_SESSION_BYTE_COUNT + 1)
        self.count_bytes(len(line))
        return line

    def count_bytes(self, byte_count: int) -> None:
        self.byte_count += byte_count
        if self.byte_count > MAX_SESSION_BYTE_COUNT:
            message = f"responses exceed MAX_SESSION_BYTE_COUNT={MAX_SESSION_BYTE_COUNT}"
            raise PermanentError(message, reason="response_too_large")


@contextmanager
def limit_session_time(connection: socket.socket) -> Iterator[None]:
    """Ends a session with a server that sends too slowly to finish but never times out."""
    with connection.dup() as duplicate:

        def abort_session() -> None:
            with suppress(OSError):
                duplicate.shutdown(socket.SHUT_RDWR)

        timer = Timer(SESSION_TIMEOUT_SECONDS, abort_session)
        timer.start()
        try:
            yield
        finally:
            timer.cancel()


def quote_string(value: str) -> str:
    return '"' + value.replace("\\", "\\\\").replace('"', '\\"') + '"'


def authenticate_user(client: imaplib.IMAP4, username: str, password: str) -> None:
    credentials = username + password
    try:
        # LOGIN puts both into the command line, which allows only printable ASCII.
        if credentials.isascii() and credentials.isprintable():
            client.login(quote_string(username), password)
        else:
            client.authenticate("PLAIN", lambda _challenge: f"\0{username}\0{password}".encode())
    except imaplib.IMAP4.abort:
        raise
    except imaplib.IMAP4.error as error:
        if any(code in str(error) for code in TRANSIENT_RESPONSE_CODES):
            raise RetryableError("the IMAP server cannot authenticate at present") from None
        raise CredentialExpiredError("the IMAP server refused the credentials") from None


@contextmanager
def open_imap_session(
    *, host: str, port: int, username: str, password: str
) -> Iterator[imaplib.IMAP4]:
    try:
        with (
            connect_public_socket(host, port, timeout_seconds=SOCKET_TIMEOUT_SECONDS) as connection,
            limit_session_time(connection),
            create_ssl_context().wrap_socket(connection, server_hostname=host) as tls_connection,
        ):
            client = BoundedImapClient(tls_connection)
            with client.reader:
                authenticate_user(client, username, password)
                yield client
                client.logout()
    except ssl.SSLCertVerificationError:
        message = f"the certificate of host={host!r} is not trusted"
        raise PermanentError(message, reason="invalid_certificate") from None
    except (OSError, imaplib.IMAP4.abort) as error:
        if isinstance(error, ssl.SSLError) and not isinstance(error, ssl.SSLEOFError):
            raise PermanentError(f"port={port} does not use TLS", reason="tls_required") from None
        raise RetryableError(f"IMAP session failed with {type(error).__name__}") from None
    except (imaplib.IMAP4.error, UnicodeError):
        raise PermanentError(f"host={host!r} refused an IMAP command") from None
