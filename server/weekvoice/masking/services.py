from collections.abc import Iterable
from uuid import UUID, uuid4

from django.db import transaction

from weekvoice.masking.errors import TermTooShortError, TooManyTermsError
from weekvoice.masking.folding import fold_word, normalize_text
from weekvoice.masking.models import SensitiveTerm, TermRule, TermSetVersion
from weekvoice.masking.selectors import list_user_terms
from weekvoice.notifications.live import broadcast_change
from weekvoice.workspaces.access import APPROVER_ROLES, require_role
from weekvoice.workspaces.models import Membership

MIN_TERM_LENGTH = 2
MAX_TERM_LENGTH = 200
MAX_USER_TERM_COUNT = 2000
INSERT_BATCH_SIZE = 1000


def clean_term(text: str) -> str:
    return " ".join(normalize_text(text).split())[:MAX_TERM_LENGTH]


def is_valid_term(text: str) -> bool:
    return sum(character.isalnum() for character in text) >= MIN_TERM_LENGTH


def lock_terms(workspace_id: UUID) -> None:
    """Serializes writes to the workspace's terms until the transaction ends."""
    TermSetVersion.objects.select_for_update().get_or_create(workspace_id=workspace_id)


def invalidate_masker(workspace_id: UUID) -> None:
    TermSetVersion.objects.filter(workspace_id=workspace_id).update(version=uuid4())
    broadcast_change(workspace_id, "masking")


@transaction.atomic
def add_term(membership: Membership, *, text: str, rule: str) -> SensitiveTerm:
    """Moves `text` if it is on the other list. Editors can only cause more to be hidden."""
    if rule == TermRule.NEVER_HIDE:
        require_role(membership, APPROVER_ROLES)
    text = clean_term(text)
    if not is_valid_term(text):
        raise TermTooShortError(
            f"text has fewer than min_length={MIN_TERM_LENGTH} letters or digits",
            min_length=MIN_TERM_LENGTH,
        )
    lock_terms(membership.workspace_id)
    terms = {fold_word(term.text): term for term in list_user_terms(membership)}
    term = terms.pop(fold_word(text), SensitiveTerm(workspace_id=membership.workspace_id))
    if len(terms) >= MAX_USER_TERM_COUNT:
        raise TooManyTermsError(
            f"term count reached limit={MAX_USER_TERM_COUNT}", limit=MAX_USER_TERM_COUNT
        )
    term.text = text
    term.rule = rule
    term.save()
    invalidate_masker(membership.workspace_id)
    return term


@transaction.atomic
def remove_term(membership: Membership, term: SensitiveTerm) -> None:
    if term.rule == TermRule.ALWAYS_HIDE:
        require_role(membership, APPROVER_ROLES)
    lock_terms(membership.workspace_id)
    term.delete()
    invalidate_masker(membership.workspace_id)


@transaction.atomic
def replace_source_terms(*, workspace_id: UUID, source_id: UUID, names: Iterable[str]) -> None:
    """Makes `names` (people and companies) the source's terms. An empty `names` deletes them."""
    expected_names = set(filter(is_valid_term, map(clean_term, names)))
    lock_terms(workspace_id)
    terms = SensitiveTerm.objects.filter(workspace_id=workspace_id, source_id=source_id)
    ids_by_name = dict(terms.values_list("text", "id"))
    if expected_names == ids_by_name.keys():
        return
    terms.filter(
        id__in=[ids_by_name[name] for name in ids_by_name.keys() - expected_names]
    ).delete()
    new_terms = [
        SensitiveTerm(workspace_id=workspace_id, source_id=source_id, text=name)
        for name in expected_names - ids_by_name.keys()
    ]
    SensitiveTerm.objects.bulk_create(new_terms, batch_size=INSERT_BATCH_SIZE)
    invalidate_masker(workspace_id)
