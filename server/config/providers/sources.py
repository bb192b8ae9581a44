"""Base URLs and OAuth client names of the read-only sources."""

BASE_URLS: dict[str, str] = {
    "google_accounts": "https://accounts.google.com",
    "google_oauth": "https://oauth2.googleapis.com",
    "google_calendar": "https://www.googleapis.com/calendar/v3",
    "gmail": "https://gmail.googleapis.com/gmail/v1",
    "microsoft_login": "https://login.microsoftonline.com/common/oauth2/v2.0",
    "microsoft_graph": "https://graph.microsoft.com/v1.0",
    "hubspot_app": "https://app.hubspot.com",
    "hubspot": "https://api.hubapi.com",
    "pipedrive_oauth": "https://oauth.pipedrive.com/oauth",
    "notion": "https://api.notion.com/v1",
}
OAUTH_CLIENT_NAMES: list[str] = ["google", "microsoft", "hubspot", "pipedrive", "notion"]
