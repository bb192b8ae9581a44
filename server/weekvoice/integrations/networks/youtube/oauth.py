from weekvoice.integrations.oauth.google import GoogleProvider


class YouTubeProvider(GoogleProvider):
    name = "youtube"
    scopes = (
        "https://www.googleapis.com/auth/youtube.upload",
        "https://www.googleapis.com/auth/youtube.readonly",
    )
