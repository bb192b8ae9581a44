from functools import lru_cache
from threading import Lock
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from weekvoice.brands.models import Brand
from weekvoice.masking.detectors.terms import KnownNameIndex
from weekvoice.masking.masker import Masker
from weekvoice.masking.models import SensitiveTerm, TermRule, TermSetVersion
from weekvoice.workspaces.models import Membership

MAX_CACHED_WORKSPACE_COUNT = 16
MAX_CACHED_BRAND_COUNT = 16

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


class WorkspaceTerms:
    """A workspace's decrypted terms. The maskers of its brands share the index of known names."""

    def __init__(self, workspace_id: UUID) -> None:
        known_names = []
        self._user_terms: dict[str, list[str]] = {rule: [] for rule in TermRule}
        terms = SensitiveTerm.objects.filter(workspace_id=workspace_id)
        for text, rule, source_id in terms.values_list("text", "rule", "source_id"):
            if source_id:
                known_names.append(text)
            else:
                self._user_terms[rule].append(text)
        self._known_names = KnownNameIndex(known_names)
        self.get_masker = lru_cache(MAX_CACHED_BRAND_COUNT)(self._build_masker)

    def _build_masker(self, visible_names: frozenset[str], hidden_names: frozenset[str]) -> Masker:
        return Masker(
            known_names=self._known_names,
            whole_names=hidden_names,
            hidden_terms=self._user_terms[TermRule.ALWAYS_HIDE],
            allowed_terms=[*visible_names, *self._user_terms[TermRule.NEVER_HIDE]],
        )


@lru_cache(maxsize=MAX_CACHED_WORKSPACE_COUNT)
def load_terms(workspace_id: UUID, _version: UUID | None) -> WorkspaceTerms:
    """`_version` only serves as a part of the cache key."""
    return WorkspaceTerms(workspace_id)


def get_workspace_masker(workspace_id: UUID, visible_brand_name: str | None = None) -> Masker:
    """Takes two queries. Without `visible_brand_name`, the name of every brand stays."""
    versions = TermSetVersion.objects.filter(workspace_id=workspace_id)
    version = versions.values_list("version", flat=True).first()
    brands = Brand.objects.filter(workspace_id=workspace_id)
    brand_names = frozenset(brands.values_list("name", flat=True))
    visible_names = frozenset([visible_brand_name]) if visible_brand_name else brand_names
    with masker_build_lock:
        terms = load_terms(workspace_id, version)
        return terms.get_masker(visible_names, brand_names - visible_names)


def get_brand_masker(brand: Brand) -> Masker:
    """Hides the names of the workspace's other brands, which are an agency's other clients."""
    return get_workspace_masker(brand.workspace_id, brand.name)
