import unicodedata

import pytest

from tests.masking.support import mark_detected_spans, mask_text


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "Breakfast with {Helen Tsang} in Dublin"),
        ("en", "Fw: Contract {J. R. Whitaker} / signed copy"),
        ("en", "We met {Pieter van der Berg} and {Sean O'Neill}."),
        ("en", "{Frank}'s answer was frank."),
        ("en", "Mrs {Young} coaches young founders."),
        ("en", "Annual Review With {Mason Cooper}"),
        ("en", "I spoke with {April} in April."),
        ("en", "Hi {Will},\nthanks.\nBest,\n{Dawn}"),
        ("en", "just got off the phone with {steve}"),
        ("en", "CALL {MIKE STONE} BACK"),
        ("en", "All thanks to {Mei-Ling}."),
        ("de", "Hab {Basti} gesagt, dass es klappt."),
        ("de", "Die {Schusters} haben endlich überwiesen."),
        ("de", "Erstgespräch: {Thi Lan Pham}"),
        ("de", "Abendessen mit Prof. von {Alten}"),
        ("de", "{SANDRA HOLZ} WEGEN ANZAHLUNG ANRUFEN"),
        ("de", "{Heikes} Vortrag in Bremen"),
        ("de", "Herr {Sauer} war gar nicht sauer."),
        ("de", "Jahresgespräch {Lena Sommer}"),
        ("de", "„Das hilft uns“, sagt {Vogel}."),
        ("de", "gerade mit {stefan} telefoniert"),
        ("hu", "Kávé {Dévényi Árpáddal} Debrecenben"),
        ("hu", "Elküldtem {Tóthnénak} és {Tamáséknak}."),
        ("hu", "{Szép} úr szerint szép lett a kiadvány."),
        ("hu", "egyeztetes {varga katival}"),
    ],
)
def test_masks_person(language, expected):
    assert mark_detected_spans(expected, language) == expected


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "Signed the retainer with {Blue Door Ltd} today"),
        ("en", "We ran a workshop for {Copper Kettle} last week"),
        ("en", "Signed {Harbor Light Dental} for six months"),
        ("en", "Kickoff {Bright Path}: scope and timeline"),
        ("en", "{Acme} signed today"),
        ("en", "The {Little Pottery} renewed its plan"),
        ("en", "We lost the {Tidewater} pitch."),
        ("de", "Pflegedienst {Sonnenschein} sucht Personal"),
        ("en", "Workshop for {Two Rivers Credit Union}"),
        ("de", "{Leuchtturm Recht} will die Pauschale senken."),
        ("de", "der {aschberg} etat ist noch offen"),
        ("de", "{Distel & Dorn} hat den Kostenvoranschlag angenommen."),
        ("de", "Projekt für die {Sonnenhof Immobilien GmbH} abgeschlossen"),
        ("de", "Bäckerei {Sonnenschein} will ein neues Logo"),
        ("de", "Termin mit dem Team von {Kranich & Moos}"),
        ("de", "{Nimbus} hat gestern gekündigt."),
        ("hu", "Lezártuk a {Napudvar Ingatlan Kft}. projektjét"),
        ("hu", "Stratégiai nap a {Rézrókánál}"),
    ],
)
def test_masks_company(language, expected):
    assert mark_detected_spans(expected, language) == expected


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "Why Most Rebrands Fail In The First Year"),
        ("en", "Team Offsite: Goals, Roles And Decision Making"),
        ("en", "Hope is not a strategy. Price is what you pay."),
        ("en", "AI won't fix your ICP or your SEO."),
        ("en", "From LinkedIn to Instagram Reels and TikTok"),
        ("en", "Flying to San Francisco, then Vienna in May"),
        ("en", "#MondayMotivation #smallbusiness https://example.org/blog/pricing-guide"),
        ("de", "Kundenzufriedenheitsumfrage, Redaktionsplan und Employer Branding"),
        ("de", "Der Fischer plant im Herbst den Rückflug nach München."),
        ("de", "Markendesign"),
        ("de", "Gute Führung braucht Zeit."),
        ("de", "Die Autos des Schusters stehen vor den Kinos."),
        ("hu", "Ügyfélszerzés / Időgazdálkodás / Hírlevélírás"),
        ("hu", "Negyedeves tervezes es ugyfeltalalkozo Debrecenben"),
    ],
)
def test_keeps_ordinary_text(language, text):
    assert mask_text(text, language) == text


@pytest.mark.parametrize("brand_language", ["en", "hu"])
def test_detects_language_of_material(brand_language):
    expected = "Das Gespräch mit Frau {Koch} brachte eine Lösung für den Vertrieb."

    assert mark_detected_spans(expected, brand_language) == expected


def test_masks_name_in_decomposed_text():
    text = unicodedata.normalize("NFD", "Frühstück mit Jürgen Köhler")

    assert mask_text(text, "de") == "Frühstück mit [CLIENT]"


def test_masks_name_split_by_invisible_character():
    assert mask_text("call with jen\u200bnifer") == "call with [CLIENT]"


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "{King} wedding, 140 guests"),
        ("en", "did the windows for the {bakers} today"),
        ("en", "{Wood} v. {Price} hearing prep"),
        ("en", "{May Wong} wants a refund"),
        ("en", "Re: {de la Cruz} renewal"),
        ("en", "Sent {Vivid} the revised scope"),
        ("de", "Hochzeit {König}, 140 Gäste"),
        ("de", "Anzahlung von {J. Kirch} eingegangen"),
        ("hu", "{Király} esküvő, 140 vendég"),
        ("hu", "Keddi látogatás: {Sz. Réka}"),
    ],
)
def test_masks_ambiguous_name_in_title(language, expected):
    assert mark_detected_spans(expected, language) == expected


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "call with {chris long} about the retainer"),
        ("en", "spoke to {june} about her logo"),
        ("en", "drop off at {jo}'s on friday"),
        ("en", "thanks {pip} for the referral"),
        ("en", "{tj} needs new brake pads"),
        ("en", "{sky turner} booked a haircut"),
        ("en", "workshop for {dktw} went well"),
        ("de", "sag der {moni} dass das kleid fertig ist"),
        ("de", "herr {lustig} kommt später"),
        ("hu", "{nagy-szabó nina} ajánlott minket"),
        ("hu", "tegnap {milán} anyukája keresett"),
    ],
)
def test_masks_dictated_name(language, expected):
    assert mark_detected_spans(expected, language) == expected
