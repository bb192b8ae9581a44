{% extends "legal/base.html" %}
{% block content %}
<p class="summary">Ezek a feltételek közted és az üzemeltető ({{ operator_name }}) között érvényesek, amikor a Weekvoice-t használod. A tartalmad a tiéd marad, jóváhagyás nélkül semmi nem jelenik meg, és bármikor távozhatsz.</p>

<h2>A fiókod</h2>
<p>A Weekvoice olyan nagykorúaknak szól, akik a munkájukhoz posztolnak. E-mailben kapott kóddal jelentkezel be, ezért vigyázz a postafiókodra. A munkaterület tulajdonosa és adminjai döntik el, ki csatlakozhat, és ki hagyhat jóvá posztokat.</p>

<h2>Próbaidőszak és csomag</h2>
<p>Az első 14 nap ingyenes, és nem alakul át magától fizetős csomaggá. Az árakat, a számlázási időszakot és a lemondás feltételeit a fizetési oldalon találod. A tulajdonos csomagja a munkaterület minden tagjára érvényes. Ha lejár, a munkaterület csak olvasható lesz, és semmit nem teszünk közzé. Az adataidat ezután is exportálhatod és törölheted.</p>

<h2>A tartalmad</h2>
<p>Megengeded, hogy kizárólag a szolgáltatás nyújtásához tároljuk és feldolgozzuk a tartalmadat, maszkolt szöveget küldjünk az MI-szolgáltatónknak, és közzétegyük a jóváhagyott posztokat. Csak olyat tölts fel, amihez jogod van, és csak olyan fiókot vagy forrást köss össze, amelyhez van engedélyed.</p>

<h2>Piszkozatok és jóváhagyás</h2>
<p>A piszkozatokat MI írja. Lehet bennük tévedés, és a maszkolásból kimaradhat bizalmas adat. Jóváhagyás előtt olvass el minden posztot: azért, amit közzéteszel, te felelsz. Akinél jóváhagyási link van, az jóváhagyhatja a hozzá tartozó posztokat, ezért körültekintően oszd meg.</p>

<h2>Közösségi oldalak és elérhetőség</h2>
<p>Az egyes közösségi oldalak saját feltételei is érvényesek. A YouTube összekötésével elfogadod a <a href="https://www.youtube.com/t/terms">YouTube szolgáltatási feltételeit</a>. A közösségi oldalak elutasíthatnak posztokat vagy megszüntethetik a hozzáférést, és megszakítás nélküli működést sem tudunk ígérni. Ha egy posztot az időpontja után egy órán belül nem sikerül elküldeni, nem jelenik meg késve, hanem sikertelennek jelöljük.</p>

<h2>Mi nem megengedett?</h2>
<p>Ne használd a Weekvoice-t jogellenes vagy megtévesztő tartalomra, spamre, mások jogainak megsértésére, adataik megszerzésére vagy a szolgáltatás túlterhelésére. Az ilyen fiókot felfüggeszthetjük.</p>

<h2>Felelősség</h2>
<p>A szándékosan vagy súlyos gondatlansággal okozott kárért és a személyi sérülésért a jogszabályok szerint felelünk. Egyébként csak a lényeges kötelezettségeink megszegéséből eredő, előre látható kárért felelünk. Ez nem érinti a jogszabályban kötelezően biztosított jogaidat.</p>

<h2>Megszűnés és módosítás</h2>
<p>Bármikor <a href="deletion?language=hu">törölheted a fiókodat</a>. A fizetős csomagot ott mondhatod le, ahol megvetted. Mielőtt lényegesen módosítanánk ezeket a feltételeket vagy megszüntetnénk a szolgáltatást, e-mailben szólunk. Ha kérdésed van, írj nekünk: {% include "legal/contact.html" %}.</p>
{% endblock %}
