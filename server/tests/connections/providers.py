from weekvoice.integrations.oauth.google import GoogleProvider
from weekvoice.integrations.oauth.microsoft import MicrosoftProvider


class ExampleGoogleProvider(GoogleProvider):
    name = "example_google"
    scopes = ("events.read", "calendars.read")


class ExampleMicrosoftProvider(MicrosoftProvider):
    name = "example_microsoft"
    scopes = ("Calendars.ReadBasic",)
