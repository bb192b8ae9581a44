from pathlib import Path

import django
import uvicorn
from aiosmtpd.controller import Controller
from django.conf import settings

from dev.standins.application import StandInApplication
from dev.standins.imap import ImapServer
from dev.standins.services.smtp import SmtpStandIn

# Stand-ins import production modules, some of which define models.
django.setup()
application = StandInApplication(settings.STANDIN_URL)
smtp_handler = application.registry.get(SmtpStandIn)
Controller(smtp_handler, hostname="127.0.0.1", port=settings.SMTP_PORT, ready_timeout=30).start()
ImapServer(application.registry, settings.IMAP_PORT, Path(settings.IMAP_CA_FILE)).start_thread()
uvicorn.run(
    application,
    host="127.0.0.1",
    port=settings.STANDIN_PORT,
    lifespan="off",
    log_level="warning",
    timeout_keep_alive=60,
)
