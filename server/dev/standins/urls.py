def redirect_provider_urls(provider_urls: dict[str, str], standin_url: str) -> dict[str, str]:
    """Maps `https://api.example.com/v1` to `<standin_url>/api.example.com/v1`."""
    return {name: url.replace("https://", f"{standin_url}/") for name, url in provider_urls.items()}
