from datetime import timedelta

from django.utils import timezone

from dev.seed.account import DemoAccount
from weekvoice.brands.models import Network
from weekvoice.masking.models import TermRule
from weekvoice.masking.services import add_term
from weekvoice.voice.models import SampleOrigin
from weekvoice.voice.past_posts import PastPost
from weekvoice.voice.services import import_samples, update_voice_profile

CONSULTANCY_POSTS = (
    "A strategy that needs forty slides is a wish list.\n\nWe ask for one page. It takes longer to "
    "write. It also gets read.\n\nWhat would you cut first?",
    "Most discounts are apologies.\n\nNobody asked for one. We just got nervous in the silence "
    "after the price.\n\nSay the number. Then wait.",
    "Our best workshop this year ended an hour early.\n\nThe team had made its three decisions. "
    "There was nothing left to discuss, so we went for a walk.",
    "Small teams do not need more meetings.\n\nThey need to know who decides. Write that down and "
    "half the calendar clears itself.",
    "Priya Raman asked me what she should stop doing.\n\nI had no idea. Her team had a list ready "
    "in ten minutes.\n\nWhen did you last ask yours?",
    "I used to bill by the day.\n\nThe faster I got, the less I earned. Now we agree on the result "
    "first and the calendar second.",
)
STUDIO_POSTS = (
    "Erst der Bleistift, dann der Bildschirm ✏️\n\nAuf Papier darf eine Idee noch schief sein. Wo "
    "fängst du an?\n\n#Markendesign #Skizze",
    "Ein Logo muss auf dem Pappbecher wirken ☕\n\nDeshalb testen wir es dort zuerst. Die "
    "Präsentation kann warten.\n\n#Markendesign #Café",
    "Zwei Schriften reichen.\n\nEine spricht, die andere erklärt. Wie viele hast du auf deiner "
    "Karte?\n\n#Typografie #Gestaltung",
    "Heute kamen die Papiermuster 📦\n\nWir haben lange gefühlt und kurz entschieden. Das raue hat "
    "gewonnen.\n\n#Papier #Handwerk",
    "Dein Schaufenster hat drei Sekunden ✨\n\nZeig eine Sache richtig statt zehn ein bisschen."
    "\n\n#Ladengestaltung #Markendesign",
)
TERMS = {
    "Project Lighthouse": TermRule.ALWAYS_HIDE,
    "Blue Harbor": TermRule.ALWAYS_HIDE,
    "Peter Drucker": TermRule.NEVER_HIDE,
}


def build_past_posts(texts: tuple[str, ...]) -> list[PastPost]:
    latest_date = timezone.now().date() - timedelta(days=120)
    return [
        PastPost(text, latest_date - timedelta(weeks=index)) for index, text in enumerate(texts)
    ]


def seed_data(account: DemoAccount) -> None:
    import_samples(
        account.consultancy,
        build_past_posts(CONSULTANCY_POSTS),
        origin=SampleOrigin.LINKEDIN_EXPORT,
        network=Network.LINKEDIN_PROFILE,
    )
    import_samples(
        account.studio,
        build_past_posts(STUDIO_POSTS),
        origin=SampleOrigin.CHANNEL,
        network=Network.INSTAGRAM,
    )
    update_voice_profile(
        account.consultancy,
        {
            "style_notes": "Plain and direct. One idea per post. No sales pitch at the end.",
            "banned_words": ["synergy", "game changer", "thrilled"],
        },
    )
    for text, rule in TERMS.items():
        add_term(account.membership, text=text, rule=rule)
