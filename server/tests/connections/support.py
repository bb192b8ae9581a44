import re
from html import unescape

import httpx
from django.test import Client

from dev.standins.grants import DEFAULT_ACCOUNT
from weekvoice.integrations.http import get_client


def submit_consent_form(
    authorization_url, *, account=DEFAULT_ACCOUNT, decision="allow", scopes=None
):
    """Answers the consent page, by default with every scope, and returns the callback URL."""
    page = get_client().get(authorization_url).raise_for_status()
    offered_scopes = map(unescape, re.findall(r'name="scope" value="([^"]+)"', page.text))
    form = {
        "account": account,
        "decision": decision,
        "scope": list(offered_scopes if scopes is None else scopes),
    }
    return get_client().post(authorization_url, data=form).headers["Location"]


def open_callback(callback_url):
    """Returns the result id of the link that leads back to the app, or None."""
    return httpx.URL(Client().get(callback_url).headers["Location"]).params.get("result")


def give_consent(authorization_url, **options):
    """Does what the user's browser does and returns the result id."""
    return open_callback(submit_consent_form(authorization_url, **options))
