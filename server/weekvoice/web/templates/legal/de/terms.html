{% extends "legal/base.html" %}
{% block content %}
<p class="summary">Diese Bedingungen gelten zwischen dir und {{ operator_name }}, wenn du Weekvoice nutzt. Deine Inhalte gehören dir, nichts wird ohne Freigabe veröffentlicht, und du kannst jederzeit gehen.</p>

<h2>Dein Konto</h2>
<p>Weekvoice richtet sich an Volljährige, die beruflich posten. Du meldest dich mit einem Code per E-Mail an, also schütze dein Postfach. Inhaber und Admins eines Arbeitsbereichs entscheiden, wer beitritt und wer Beiträge freigeben darf.</p>

<h2>Testphase und Abo</h2>
<p>Die ersten 14 Tage sind kostenlos und gehen nicht von selbst in ein Abo über. Preise, Laufzeiten und Kündigungsbedingungen stehen auf der Bezahlseite. Das Abo des Inhabers gilt für alle Mitglieder eines Arbeitsbereichs. Endet es, lässt sich der Arbeitsbereich nur noch lesen, und es wird nichts mehr veröffentlicht. Deine Daten kannst du weiterhin exportieren und löschen.</p>

<h2>Deine Inhalte</h2>
<p>Du erlaubst uns, deine Inhalte zu speichern und zu verarbeiten, maskierte Texte an unseren KI-Anbieter zu senden und freigegebene Beiträge zu veröffentlichen, und zwar nur, um den Dienst zu erbringen. Du brauchst die Rechte an dem, was du hochlädst, und die Erlaubnis für die Konten und Quellen, die du verbindest.</p>

<h2>Entwürfe und Freigabe</h2>
<p>Die Entwürfe schreibt eine KI. Sie können falsch sein, und die Maskierung kann Vertrauliches übersehen. Lies jeden Beitrag, bevor du ihn freigibst: Für das, was du veröffentlichst, bist du verantwortlich. Wer einen Freigabelink hat, kann dessen Beiträge freigeben, also teile ihn mit Bedacht.</p>

<h2>Netzwerke und Verfügbarkeit</h2>
<p>Es gelten auch die Bedingungen des jeweiligen Netzwerks. Wenn du YouTube verbindest, stimmst du den <a href="https://www.youtube.com/t/terms">Nutzungsbedingungen von YouTube</a> zu. Netzwerke können Beiträge ablehnen oder den Zugriff beenden, und einen unterbrechungsfreien Betrieb können wir nicht zusagen. Ein Beitrag, der sich nicht binnen einer Stunde nach seinem Termin senden lässt, gilt als fehlgeschlagen, statt verspätet zu erscheinen.</p>

<h2>Was nicht erlaubt ist</h2>
<p>Nutze Weekvoice nicht für rechtswidrige oder irreführende Inhalte oder Spam und nicht dazu, Rechte anderer zu verletzen, an ihre Daten zu gelangen oder den Dienst zu überlasten. Andernfalls können wir das Konto sperren.</p>

<h2>Haftung</h2>
<p>Für Vorsatz, grobe Fahrlässigkeit und Personenschäden haften wir nach dem Gesetz. Im Übrigen haften wir nur für vorhersehbare Schäden aus der Verletzung wesentlicher Pflichten. Deine zwingenden gesetzlichen Rechte bleiben unberührt.</p>

<h2>Beendigung und Änderungen</h2>
<p>Du kannst jederzeit <a href="deletion?language=de">dein Konto löschen</a>. Ein Abo kündigst du dort, wo du es abgeschlossen hast. Bevor wir diese Bedingungen wesentlich ändern oder den Dienst einstellen, informieren wir dich per E-Mail. Fragen beantworten wir unter {% include "legal/contact.html" %}.</p>
{% endblock %}
