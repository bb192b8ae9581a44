"""An IMAP server over TLS with the commands that read headers. It refuses every other command."""

import shlex
import ssl
from base64 import b64decode
from contextlib import suppress
from email import policy
from email.message import EmailMessage
from email.utils import parsedate_to_datetime
from pathlib import Path
from socket import IPPROTO_TCP, TCP_NODELAY
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

import trustme

from dev.standins.base import StandInRegistry
from dev.standins.services.sources.accounts import APP_PASSWORD, SampleAccount, SampleAccounts
from dev.standins.services.sources.samples import SampleMessage

SENT_MAILBOX = "Gesendete Objekte"


class ImapSession(BaseRequestHandler):
    server: "ImapServer"
    account: SampleAccount
    messages: dict[int, SampleMessage]

    def handle(self) -> None:
        self.request.setsockopt(IPPROTO_TCP, TCP_NODELAY, 1)
        with (
            suppress(OSError),
            self.server.ssl_context.wrap_socket(self.request, server_side=True) as self.connection,
            self.connection.makefile("rb") as self.reader,
        ):
            self.send_line("* OK ready")
            for line in self.reader:
                tag, *words = shlex.split(line.decode())
                self.send_line(f"{tag} {self.run_command(words)}")

    def send_line(self, line: str) -> None:
        self.connection.sendall(f"{line}\r\n".encode())

    def run_command(self, words: list[str]) -> str:
        match words:
            case ["CAPABILITY"]:
                self.send_line("* CAPABILITY IMAP4rev1 AUTH=PLAIN")
            case ["LOGIN", username, password]:
                return self.authenticate_user(username, password)
            case ["AUTHENTICATE", "PLAIN"]:
                self.send_line("+ ")
                _, username, password = b64decode(self.reader.readline()).decode().split("\0")
                return self.authenticate_user(username, password)
            case ["LIST", *_]:
                self.send_line(r'* LIST (\HasNoChildren) "/" INBOX')
                self.send_line(rf'* LIST (\HasNoChildren \Sent) "/" "{SENT_MAILBOX}"')
            case ["EXAMINE", mailbox]:
                self.open_mailbox(mailbox)
            case ["UID", "SEARCH", *_, "SINCE", since]:
                start = parsedate_to_datetime(f"{since} 00:00 +0000")
                uids = [str(uid) for uid, message in self.messages.items() if message.date >= start]
                self.send_line(" ".join(["* SEARCH", *uids]))
            case ["UID", "FETCH", uid_set, "(INTERNALDATE", "BODY.PEEK[HEADER.FIELDS", *_]:
                for uid in uid_set.split(","):
                    self.send_headers(int(uid))
            case ["LOGOUT"]:
                self.send_line("* BYE")
            case _:
                return "BAD unsupported command"
        return "OK completed"

    def authenticate_user(self, username: str, password: str) -> str:
        if password != APP_PASSWORD:
            return "NO [AUTHENTICATIONFAILED] Authentication failed"
        self.account = self.server.registry.get(SampleAccounts).get_account(username)
        return "OK completed"

    def open_mailbox(self, mailbox: str) -> None:
        self.messages = {
            uid: message
            for uid, message in enumerate(reversed(self.account.messages), start=1)
            if message.is_sent == (mailbox == SENT_MAILBOX)
        }
        self.send_line(f"* {len(self.messages)} EXISTS")

    def send_headers(self, uid: int) -> None:
        """Servers differ in the order of the items, so this one alternates."""
        headers = EmailMessage(policy.SMTP)
        for name, value in self.account.build_headers(self.messages[uid]).items():
            headers[name] = value
        block = headers.as_string()
        items = [
            f'INTERNALDATE "{self.messages[uid].date:%d-%b-%Y %H:%M:%S %z}"',
            f"BODY[HEADER.FIELDS (SUBJECT)] {{{len(block)}}}\r\n{block}",
        ]
        self.send_line(f"* {uid} FETCH (UID {uid} {' '.join(sorted(items, reverse=uid % 2 == 0))})")


class ImapServer(ThreadingTCPServer):
    """Writes the certificate of its new authority to `ca_file`, for the setting `IMAP_CA_FILE`."""

    allow_reuse_address = True
    daemon_threads = True

    def __init__(self, registry: StandInRegistry, port: int, ca_file: Path) -> None:
        super().__init__(("127.0.0.1", port), ImapSession)
        self.registry = registry
        authority = trustme.CA()
        self.ssl_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        authority.issue_cert("127.0.0.1").configure_cert(self.ssl_context)
        ca_file.parent.mkdir(parents=True, exist_ok=True)
        authority.cert_pem.write_to_path(ca_file)

    def start_thread(self) -> None:
        Thread(target=self.serve_forever, daemon=True).start()
