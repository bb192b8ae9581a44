from django.conf import settings
from pydantic import AliasChoices, BaseModel, Field

from weekvoice.integrations.networks.linkedin.client import Collection, LinkedInClient
from weekvoice.integrations.networks.types import NetworkAccount
from weekvoice.integrations.responses import CamelCaseModel

PUBLISHING_ROLES = ("ADMINISTRATOR", "CONTENT_ADMINISTRATOR")


class UserInfo(BaseModel):
    sub: str
    name: str


class Member(CamelCaseModel):
    id: str
    localized_first_name: str
    localized_last_name: str


class RoleAssignment(BaseModel):
    role: str
    organization: str = Field(validation_alias=AliasChoices("organization", "organizationTarget"))


class Organization(CamelCaseModel):
    localized_name: str


class OrganizationBatch(BaseModel):
    results: dict[str, Organization]


def fetch_profile(client: LinkedInClient) -> NetworkAccount:
    if settings.LINKEDIN_COMMUNITY_MANAGEMENT:
        member = client.fetch_entity("/v2/me", Member)
        member_id, name = member.id, f"{member.localized_first_name} {member.localized_last_name}"
    else:
        user = client.fetch_entity("/v2/userinfo", UserInfo)
        member_id, name = user.sub, user.name
    return NetworkAccount("linkedin_profile", f"urn:li:person:{member_id}", name)


def list_page_urns(client: LinkedInClient) -> list[str]:
    """Returns the pages that the member may publish to."""
    assignments = client.iterate_elements(
        "/rest/organizationAcls?q=roleAssignee&state=APPROVED", Collection[RoleAssignment]
    )
    return sorted({item.organization for item in assignments if item.role in PUBLISHING_ROLES})


def fetch_pages(client: LinkedInClient) -> list[NetworkAccount]:
    """Uses `organizationsLookup`, because `organizations` refuses a content administrator."""
    urns_by_id = {urn.rpartition(":")[2]: urn for urn in list_page_urns(client)}
    if not urns_by_id:
        return []
    path = f"/rest/organizationsLookup?ids=List({','.join(urns_by_id)})"
    organizations = client.fetch_entity(path, OrganizationBatch).results
    return [
        NetworkAccount("linkedin_page", urn, organizations[page_id].localized_name)
        for page_id, urn in urns_by_id.items()
        if page_id in organizations
    ]
