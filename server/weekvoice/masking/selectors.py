from functools import lru_cache
from threading import Lock
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from weekvoice.brands.models import Brand
from weekvoice.masking.masker import Masker
from weekvoice.masking.models import SensitiveTerm, TermRule, TermSetVersion
from weekvoice.workspaces.models import Membership

MAX_CACHED_MASKER_COUNT = 16

# Without it, every thread of a generation job would decrypt and index the same terms.
masker_build_lock = Lock()


def list_user_terms(membership: Membership) -> QuerySet[SensitiveTerm]:
    terms = SensitiveTerm.objects.filter(workspace_id=membership.workspace_id, source_id=None)
    return terms.order_by("-created_at")


def get_user_term(membership: Membership, term_id: UUID) -> SensitiveTerm:
    return get_object_or_404(list_user_terms(membership), id=term_id)


def count_source_terms(membership: Membership) -> int:
    terms = SensitiveTerm.objects.filter(workspace_id=membership.workspace_id)
    return terms.exclude(source_id=None).count()


@lru_cache(maxsize=MAX_CACHED_MASKER_COUNT)
def build_masker(workspace_id: UUID, _version: UUID | None, brand_names: frozenset[str]) -> Masker:
    """`_version` only serves as a part of the cache key."""
    known_names = []
    user_terms: dict[str, list[str]] = {rule: [] for rule in TermRule}
    terms = SensitiveTerm.objects.filter(workspace_id=workspace_id)
    for text, rule, source_id in terms.values_list("text", "rule", "source_id"):
        if source_id:
            known_names.append(text)
        else:
            user_terms[rule].append(text)
    return Masker(
        known_names=known_names,
        hidden_terms=user_terms[TermRule.ALWAYS_HIDE],
        allowed_terms=[*brand_names, *user_terms[TermRule.NEVER_HIDE]],
    )


def get_workspace_masker(workspace_id: UUID) -> Masker:
    """Returns the masker for the workspace's current terms and brand names, in two queries."""
    versions = TermSetVersion.objects.filter(workspace_id=workspace_id)
    version = versions.values_list("version", flat=True).first()
    brands = Brand.objects.filter(workspace_id=workspace_id)
    brand_names = frozenset(brands.values_list("name", flat=True))
    with masker_build_lock:
        return build_masker(workspace_id, version, brand_names)
