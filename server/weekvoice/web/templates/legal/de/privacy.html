{% extends "legal/base.html" %}
{% block content %}
<p class="summary">Weekvoice nutzt deine Daten, um deine Beiträge zu entwerfen, freigeben zu lassen und zu veröffentlichen. Wir verkaufen sie nicht, zeigen keine Werbung und trainieren damit keine KI-Modelle. Die App und diese Seiten enthalten keine Tracker und setzen keine Cookies.</p>

<h2>Wer verantwortlich ist</h2>
<p>{{ operator_name }} betreibt diesen Dienst. Bei Fragen zu deinen Daten schreib an {% include "legal/contact.html" %}.</p>

<h2>Was wir speichern</h2>
<ul>
  <li><b>Konto:</b> E-Mail-Adresse, Name, Sprache, Abo und angemeldete Geräte sowie deine Arbeitsbereiche, Rollen und Einladungen.</li>
  <li><b>Inhalte:</b> Marken, Ideen, Beiträge samt früheren Fassungen, Bilder, Videos, Schreibproben, Kommentare und Freigaben. Orts- und Kameradaten entfernen wir aus Uploads.</li>
  <li><b>Verbundene Konten:</b> ihre Namen und, verschlüsselt, ihre Zugriffstokens oder Passwörter.</li>
  <li><b>Quellen, die du verbindest:</b> Titel und Datum von Terminen, gewonnenen Deals, Notizen und Nachrichten sowie E-Mail-Betreffzeilen, alle vor dem Speichern maskiert, dazu Flüge und Reisen aus deinem Kalender. Namen von Kontakten speichern wir verschlüsselt, um sie verbergen zu können. Wir lesen nur und rufen nie den Text einer E-Mail ab.</li>
  <li><b>Standort, wenn du ihn nutzt:</b> dein Wohnort und die Städte, in denen du dich aufhältst, mit Datum. Die Position deines Handys wird nur bei geöffneter App gelesen und einer Stadt zugeordnet. Ihre Koordinaten speichern wir nicht.</li>
  <li><b>Ergebnisse:</b> Statistiken deiner Beiträge und Kanäle, Website-Besuche pro Beitrag, öffentliche Zahlen der Wettbewerber, die du nennst, Berichte sowie Kommentare zu deinen Beiträgen mit den Namen ihrer Verfasser.</li>
  <li><b>Kunden, die einen Freigabelink öffnen:</b> der Name, die Kommentare und die Entscheidungen, die sie eingeben.</li>
</ul>
<p>Gegen Missbrauch zählen wir Anfragen unter einem Hashwert der IP- oder E-Mail-Adresse. Diese Zähler verfallen spätestens nach zwei Tagen.</p>

<h2>Was der KI-Anbieter erhält</h2>
<p>Für Entwürfe und Antwortvorschläge senden wir Ideen, Titel aus Quellen, Beiträge, Schreibproben, deine Anweisungen, Angaben zur Marke und Kommentare an einen KI-Anbieter, außerdem die Stadt eines aktuellen Aufenthalts. Namen, Beträge sowie Kontakt-, Bank- und Geburtsdaten ersetzen wir vorher durch Platzhalter. Das geschieht automatisch und kann etwas übersehen: Unter jedem Entwurf siehst du, was gesendet wurde, und kannst Wörter festlegen, die immer verborgen werden.</p>

<h2>Wer sonst Daten erhält</h2>
<ul>
  <li>Die Mitglieder eines Arbeitsbereichs sehen seine Inhalte und, wenn eine Marke deinem Standort folgt, deine Reisetage. Wer einen Freigabelink hat, sieht die zugehörigen Beiträge.</li>
  <li>Die verbundenen Netzwerke oder Buffer erhalten freigegebene Beiträge und die Antworten, die du sendest. Notion erhält deinen Redaktionskalender, wenn du ihn exportierst.</li>
  <li>Unsere Hosting- und E-Mail-Anbieter verarbeiten Daten in unserem Auftrag. Die Bezahlseite erhält deine Konto-ID und Sprache; Weekvoice speichert keine Zahlungsdaten.</li>
  <li>Das Diktieren nutzt die Spracherkennung deines Handys, die Ton an Apple oder Google senden kann. Wir erhalten weder Ton noch Fingerabdrücke oder Gesichtsdaten.</li>
</ul>
<p>Unsere Anbieter und ihre Standorte nennen wir dir auf Anfrage. Weekvoice nutzt die YouTube-API-Dienste, für die die <a href="https://policies.google.com/privacy">Datenschutzerklärung von Google</a> gilt.</p>

<h2>Wie lange wir Daten aufbewahren</h2>
<p>Deine Daten bleiben, bis du sie oder dein Konto löschst. Manches löschen wir früher:</p>
<ul>
  <li>Einträge und Zugangsdaten einer Quelle: sobald du sie trennst.</li>
  <li>Kommentare von LinkedIn: nach 48 Stunden. Von Facebook und Instagram: nach 90 Tagen.</li>
  <li>Uploads, die kein Beitrag verwendet: nach 14 Tagen.</li>
  <li>Mitteilungen: nach 60 Tagen. Ungenutzte Anmeldungen: nach 90 Tagen.</li>
</ul>
<p>Damit die App offline funktioniert, speichert sie aktuelle Inhalte und noch nicht gesendete Änderungen auch auf deinem Handy.</p>

<h2>Deine Rechte</h2>
<p>Wir verarbeiten deine Daten, um den von dir gewünschten Dienst zu erbringen, und Daten anderer, etwa Kommentare und Kontaktnamen, im berechtigten Interesse, das sicher zu tun. Verbindungen und Standort sind freiwillig und lassen sich jederzeit abschalten.</p>
<p>Unter Einstellungen → Konto kannst du deine Daten exportieren und <a href="deletion?language=de">dein Konto löschen</a>. Um Daten berichtigen zu lassen, ihre Nutzung einzuschränken oder ihr zu widersprechen, schreib an {% include "legal/contact.html" %}. Du kannst dich auch bei deiner Datenschutzbehörde beschweren.</p>
{% endblock %}
