{% extends "legal/base.html" %}
{% block content %}
<p class="summary">Du kannst dein Weekvoice-Konto in der App löschen, auch nach dem Ende deiner Testphase oder deines Abos. Die Löschung wirkt sofort und lässt sich nicht rückgängig machen.</p>

<h2>So löschst du dein Konto</h2>
<ol>
  <li>Hat einer deiner Arbeitsbereiche weitere Mitglieder, mach unter <b>Einstellungen → Team</b> eines davon zum Inhaber oder entferne sie.</li>
  <li>Öffne <b>Einstellungen → Konto</b>. Wenn du eine Kopie möchtest, exportiere vorher deine Daten und lade die darin verlinkten Bilder und Videos herunter.</li>
  <li>Tippe auf <b>Konto löschen</b> und bestätige.</li>
</ol>
<p>Ohne die App schreibst du von der Adresse deines Kontos an {% include "legal/contact.html" %}, und {{ operator_name }} löscht es für dich.</p>

<h2>Was gelöscht wird</h2>
<ul>
  <li>Dein Profil, deine Anmeldungen, Mitteilungen, Standorte und Einladungen.</li>
  <li>Deine eigenen Arbeitsbereiche mit Marken, Ideen, Beiträgen, Bildern, Videos, Logo, Statistiken, Berichten und Zugriffstokens. Dort geplante Beiträge werden nicht veröffentlicht.</li>
  <li>In anderen Arbeitsbereichen: deine Mitgliedschaft, deine Freigabelinks, deine Canva-Verbindung und deine Quellen samt Einträgen, Kontaktnamen und Zugangsdaten.</li>
</ul>

<h2>Was bleibt</h2>
<ul>
  <li>Veröffentlichte Beiträge bleiben in ihren Netzwerken, exportierte Kalender in Notion.</li>
  <li>Andere Arbeitsbereiche behalten deine Ideen, Beiträge, Uploads, Kommentare und Freigaben, ohne deinen Namen. In Mitteilungen an andere Mitglieder kann er noch bis zu 60 Tage stehen.</li>
  <li>Kanäle gehören zu ihrem Arbeitsbereich. Hast du ein persönliches Profil in einem fremden Arbeitsbereich verbunden, trenne es vorher.</li>
  <li>Sicherungen enthalten eine Kopie, bis sie überschrieben werden.</li>
  <li>Ein Abo musst du dort kündigen, wo du es abgeschlossen hast.</li>
</ul>

<h2>Eine einzelne Verbindung entfernen</h2>
<p>Trennst du unter <b>Einstellungen → Quellen &amp; Kanäle</b> eine Quelle, löschen wir ihre Einträge und Zugangsdaten. Bei einem Kanal löschen wir das Zugriffstoken und die gesammelten Kommentare; Beiträge und Statistiken bleiben. Um auch die Berechtigung zu widerrufen, entferne Weekvoice in den Kontoeinstellungen des jeweiligen Dienstes.</p>
{% endblock %}
