"""Base URLs and OAuth client names of web analytics and of the calendar export."""

BASE_URLS: dict[str, str] = {
    "google_analytics_admin": "https://analyticsadmin.googleapis.com/v1beta",
    "google_analytics_data": "https://analyticsdata.googleapis.com/v1beta",
}
# Google Analytics uses the `google` client.
OAUTH_CLIENT_NAMES: list[str] = ["notion_export"]
