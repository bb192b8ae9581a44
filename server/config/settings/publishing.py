"""Settings of the dispatcher and the network adapters."""

from config.env import env

# LinkedIn retires each version after about a year and then answers 426.
LINKEDIN_API_VERSION: str = env.str("LINKEDIN_API_VERSION", default="202611")
# Without the reviewed Community Management product, an app can publish to profiles only.
LINKEDIN_COMMUNITY_MANAGEMENT: bool = env.bool("LINKEDIN_COMMUNITY_MANAGEMENT", default=True)
# The configuration of Facebook Login for Business. When set, it replaces the list of scopes.
META_LOGIN_CONFIG_ID: str = env.str("META_LOGIN_CONFIG_ID", default="")

# A worker that has recorded no progress for this long is presumed dead. It has to exceed the
# duration of one HTTP request, or a slow request could be repeated.
PUBLISH_LEASE_SECONDS: float = env.float("PUBLISH_LEASE_SECONDS", default=180)
# The time that a network gets to list a new post before each lookup.
PUBLISH_LOOKUP_DELAY_SECONDS: float = env.float("PUBLISH_LOOKUP_DELAY_SECONDS", default=45)
