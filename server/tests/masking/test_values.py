import pytest

from tests.masking.support import mark_detected_spans, mask_text


@pytest.mark.parametrize(
    "amount",
    [
        *("€4,000", "4.000,- €", "CHF 4'000.50", "US$1.2M", "1\u00a0500\u00a0000 Ft", "31 T€"),
        *("12.5k", "20-25k", "2,3 Mio. Euro", "850e Ft", "1½ million", "half a million dollars"),
        *("two and a half grand", "eight thousand two hundred", "neuneinhalbtausend Euro"),
        *("anderthalb Millionen", "két és fél milliót", "százötvenezret", "húszezer forinttal"),
        *("six and a half k", "6 and a half grand", "two and a quarter million"),
        *("6 einhalb tausend", "2 és fél millió", "hat és fél ezer"),
    ],
)
def test_masks_amount(amount):
    assert mask_text(f"OK: {amount}!") == "OK: [AMOUNT]!"


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "I charged {300} for my first logo"),
        ("en", "3 more reels at {450} each"),
        ("de", "Stundensatz von {90} auf {120} angehoben"),
        ("de", "Unter {4,5k} geht nichts"),
        ("en", "the account is worth about {forty k}"),
        ("de", "Die nehmen jemanden für {60} die Stunde."),
        ("hu", "Október óta tartozik {127 500}-zal."),
        ("hu", "Találtak valakit {6000}-es órabérért."),
        ("hu", "Most {egy millát} adna előre."),
        ("hu", "Most {240 000 koronára} emelte."),
        ("de", "Er hat uns auf {2.750} runtergehandelt."),
        ("hu", "Tavaly {120 000}-ről {150 000}-re emeltem"),
        ("hu", "Az óradíjam {15000} lett"),
    ],
)
def test_masks_amount_without_currency(language, expected):
    assert mark_detected_spans(expected, language) == expected


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "The post reached 12,000 people and 5k followers, up 40%."),
        ("en", "Budget 2027: 3 workshops for a team of 12 on 2027-03-14 at 09:30"),
        ("de", "Preisgestaltung nach 200 Verkaufsgesprächen, am 04.05.2027 um 08.30 Uhr"),
        ("hu", "A webináriumon 1200 résztvevő volt 2026. 05. 14-én"),
    ],
)
def test_keeps_counts_dates_and_percentages(language, text):
    assert mask_text(text, language) == text


@pytest.mark.parametrize(
    "phone_number",
    [
        *("+1 (202) 555-0188", "07700 900123", "+49 (0)152 28817386", "(089) 99998-123"),
        *("06-1-555-0210", "30/555-0142", "oh seven seven double oh nine hundred one two three"),
        "null eins sieben eins drei neun zwo null null vier fünf",
        "nulla hat harminc ötszázötvenöt nulla egy negyvenkettő",
    ],
)
def test_masks_phone_number(phone_number):
    assert mask_text(f"OK: {phone_number}!") == "OK: [PHONE]!"


@pytest.mark.parametrize(
    "address",
    [
        "j.smith+work@mail.example.org",
        "JÜRGEN@EXAMPLE.COM",
        "oliver dot grant at example dot com",
        "max (at) example (punkt) org",
        "kiss pont anna kukac example pont com",
    ],
)
def test_masks_email_address(address):
    assert mask_text(f"OK: {address}!") == "OK: [EMAIL]!"


@pytest.mark.parametrize(
    "account_number",
    ["NL91 ABNA 0417 1643 00", "at611904300234573201", "10918001-00000062-38740004"],
)
def test_masks_account_number(account_number):
    assert mask_text(f"Send it to {account_number} next week") == "Send it to [IBAN] next week"


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("en", "Dinner at 14 Elm Close, Leeds LS6 2AB", "Dinner at [ADDRESS], Leeds [ADDRESS_2]"),
        ("en", "ship it to 221b baker street today", "ship it to [ADDRESS] today"),
        ("de", "Münchner Straße 16, 60329 Frankfurt", "[ADDRESS], [ADDRESS_2] Frankfurt"),
        ("hu", "1061 Budapest, Andrássy út 16.", "[ADDRESS] Budapest, [ADDRESS_2]."),
    ],
)
def test_masks_street_address_and_keeps_city(language, text, expected):
    assert mask_text(text, language) == expected


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("en", "She was born on 4 July 1989", "She was born on [BIRTH_DATE]"),
        ("de", "Sie ist am 14.03.1991 geboren", "Sie ist am [BIRTH_DATE] geboren"),
        ("hu", "Ő 1975. május 3-án született", "Ő [BIRTH_DATE] született"),
    ],
)
def test_masks_birth_date(language, text, expected):
    assert mask_text(text, language) == expected


@pytest.mark.parametrize(
    "expected", ["Thanks to {@jane_designs}!", "See https://www.linkedin.com/in/{jdoe-123}"]
)
def test_masks_profile_name(expected):
    assert mark_detected_spans(expected) == expected


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "did the whole job for {600}"),
        ("en", "we got {two fifty} for the old mixer"),
        ("en", "they pay {fifteen} an hour"),
        ("en", "it was {75} a head"),
        ("en", "offered {a grand and a half} for the mixer"),
        ("en", "the invoice is {2k5}"),
        ("en", "about {a hundred and twenty k} says the client"),
        ("de", "das ganze für {600} gemacht"),
        ("de", "sie hat für {nen tausender} unterschrieben"),
        ("hu", "az egészet megcsináltam {600}-ért"),
        ("hu", "Az átalánydíj {240} lett"),
        ("hu", "{negyvenről} {ötvenötre} emeltem az óradíjat"),
    ],
)
def test_masks_colloquial_price(language, expected):
    assert mark_detected_spans(expected, language) == expected


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "deliver to {twelve orchard close}"),
        ("en", "the shop on {bridge street number nine}"),
        ("en", "she lives at {27 The Paddocks}"),
        ("de", "lieferung in den {birkenweg zwölf}"),
        ("de", "neuer laden {an der alten mühle 17}"),
        ("de", "sie wohnt {Hinter den Höfen 27}"),
        ("de", "Fliesen liefern, {Erlengrund 17}"),
        ("de", "Schlüssel für {Zedernring 55, Whg. 12}"),
        ("hu", "szállítás a {nyírfa utca tizenkettőbe}"),
        ("hu", "munka a {malom utcában a 8-as} szám alatt"),
        ("hu", "a {Kossuth u 27}-ben lakik"),
        ("hu", "helyrajzi száma {123/45}"),
    ],
)
def test_masks_informal_address(language, expected):
    assert mark_detected_spans(expected, language) == expected


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "his birthday is {march third nineteen eighty two}"),
        ("en", "d.o.b. {7 Feb 91}"),
        ("de", "sein geburtstag ist der {dritte märz zweiundachtzig}"),
        ("de", "Neue Patientin ({02.05.1941})"),
        ("de", "Sie ist Jahrgang {1991}"),
        ("hu", "a születésnapja {nyolcvankettő március harmadika}"),
    ],
)
def test_masks_informal_birth_date(language, expected):
    assert mark_detected_spans(expected, language) == expected


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("en", "email info at blue fox dot me", "email [EMAIL]"),
        ("en", "iban g b two nine n w b k six zero one six one three", "iban [IBAN]"),
        ("de", "ihre nummer ist fünf fünf fünf zwölf dreiundzwanzig", "ihre nummer ist [PHONE]"),
    ],
)
def test_masks_dictated_contact_details(language, text, expected):
    assert mask_text(text, language) == expected


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "I ran for 100 days straight"),
        ("en", "go for one long walk every day"),
        ("en", "we are planning a grand opening"),
        ("de", "wir waren im wald 3 stunden unterwegs"),
        ("de", "der jahrgang 2024 schmeckt fruchtig"),
        ("hu", "a sétáló utca két oldalán"),
        ("hu", "a hosszú út három napig tartott"),
    ],
)
def test_keeps_phrase_that_resembles_value(language, text):
    assert mask_text(text, language) == text
