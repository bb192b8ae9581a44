from django.conf import settings

from weekvoice.integrations.oauth.provider import OAuthProvider

SELF_SERVE_SCOPES = ("openid", "profile", "w_member_social")
COMMUNITY_MANAGEMENT_SCOPES = (
    "r_basicprofile",
    "w_member_social",
    "r_member_postAnalytics",
    "r_member_profileAnalytics",
    "rw_organization_admin",
    "r_organization_social",
    "w_organization_social",
    "r_organization_social_feed",
    "w_organization_social_feed",
)


class LinkedInProvider(OAuthProvider):
    """Profiles and pages share one scope set: a consent to another set voids earlier tokens."""

    name = "linkedin"
    client_name = "linkedin"
    authorization_endpoint = ("linkedin_web", "/oauth/v2/authorization")
    token_endpoint = ("linkedin_web", "/oauth/v2/accessToken")
    # LinkedIn reports an expired or revoked refresh token as `invalid_request`.
    expired_error_codes = ("invalid_grant", "invalid_request")

    def get_scopes(self) -> tuple[str, ...]:
        if settings.LINKEDIN_COMMUNITY_MANAGEMENT:
            return COMMUNITY_MANAGEMENT_SCOPES
        return SELF_SERVE_SCOPES


class LinkedInPageProvider(LinkedInProvider):
    @property
    def is_configured(self) -> bool:
        return super().is_configured and settings.LINKEDIN_COMMUNITY_MANAGEMENT
