{% extends "legal/base.html" %}
{% block content %}
<p class="summary">A Weekvoice a posztjaid megírásához, jóváhagyásához és közzétételéhez használja az adataidat. Nem adjuk el őket, nem mutatunk hirdetést, és nem tanítunk velük MI-modelleket. Az alkalmazásban és ezeken az oldalakon nincs nyomkövető, és sütiket sem használunk.</p>

<h2>Ki az adatkezelő?</h2>
<p>A szolgáltatás üzemeltetője: {{ operator_name }}. Ha kérdésed van az adataidról, írj nekünk: {% include "legal/contact.html" %}.</p>

<h2>Mit tárolunk?</h2>
<ul>
  <li><b>Fiók:</b> az e-mail-címed, a neved, a nyelved, a csomagod és a bejelentkezett eszközeid, valamint a munkaterületeid, szerepköreid és meghívóid.</li>
  <li><b>Tartalom:</b> márkák, ötletek, posztok és korábbi változataik, képek, videók, írásminták, megjegyzések és jóváhagyások. A feltöltésekből eltávolítjuk a hely- és kameraadatokat.</li>
  <li><b>Összekötött fiókok:</b> a nevük és – titkosítva – a hozzáférési tokenjük vagy jelszavuk.</li>
  <li><b>Összekötött források:</b> események, megnyert üzletek, jegyzetek és hírek címe és dátuma, valamint a levelek tárgya, mentés előtt maszkolva, továbbá a naptáradban szereplő repülőutak és utazások. A kapcsolattartóid nevét titkosítva tároljuk, hogy el tudjuk rejteni őket. Csak olvasunk, és a levelek szövegét soha nem kérjük le.</li>
  <li><b>Tartózkodási hely, ha használod:</b> a lakóhelyed és azok a városok, ahol tartózkodsz, dátummal. A telefonod helyzetét csak nyitott alkalmazásnál olvassuk ki, és várossá alakítjuk. A koordinátáit nem tároljuk.</li>
  <li><b>Eredmények:</b> a posztjaid és csatornáid statisztikái, a posztonkénti weboldal-látogatások, az általad megadott versenytársak nyilvános számai, a jelentések, valamint a posztjaidhoz érkezett hozzászólások a szerzőjük nevével.</li>
  <li><b>Jóváhagyási linket megnyitó ügyfelek:</b> az általuk megadott név, megjegyzések és döntések.</li>
</ul>
<p>A visszaélések ellen az IP-cím vagy az e-mail-cím lenyomata (hash) alapján számoljuk a kéréseket. Ezek a számlálók legfeljebb két nap után törlődnek.</p>

<h2>Mit kap meg az MI-szolgáltató?</h2>
<p>A piszkozatokhoz és a válaszjavaslatokhoz ötleteket, forrásokból származó címeket, posztokat, írásmintákat, az utasításaidat, a márka adatait és hozzászólásokat küldünk egy MI-szolgáltatónak, valamint azt a várost, ahol éppen tartózkodsz. A neveket, az összegeket, az elérhetőségeket, a banki és a születési adatokat előtte helyőrzőkre cseréljük. Ez automatikus, ezért valami kimaradhat: a piszkozat alatt megnézheted, mit küldtünk el, és megadhatsz mindig elrejtendő szavakat.</p>

<h2>Ki kap még adatokat?</h2>
<ul>
  <li>A munkaterület tagjai látják annak tartalmát, és ha egy márka a te tartózkodási helyedet követi, az utazási napjaidat is. Akinél jóváhagyási link van, az látja a hozzá tartozó posztokat.</li>
  <li>Az összekötött közösségi oldalak vagy a Buffer megkapják a jóváhagyott posztokat és az elküldött válaszaidat. A Notion akkor kapja meg a tartalomnaptáradat, ha exportálod.</li>
  <li>A tárhely- és az e-mail-szolgáltatónk a megbízásunkból dolgoz fel adatokat. A fizetési oldal a fiókazonosítódat és a nyelvedet kapja meg; a Weekvoice nem tárol fizetési adatokat.</li>
  <li>A diktálás a telefonod beszédfelismerőjét használja, amely hangot küldhet az Apple-nek vagy a Google-nek. Hozzánk sem hang, sem ujjlenyomat, sem arcadat nem kerül.</li>
</ul>
<p>Kérésre megmondjuk, kik a szolgáltatóink, és hol működnek. A Weekvoice a YouTube API-szolgáltatásait használja, amelyekre a <a href="https://policies.google.com/privacy">Google adatvédelmi irányelvei</a> vonatkoznak.</p>

<h2>Meddig őrizzük az adatokat?</h2>
<p>Az adataid addig maradnak meg, amíg nem törlöd őket vagy a fiókodat. Néhányat hamarabb törlünk:</p>
<ul>
  <li>Egy forrás bejegyzéseit és belépési adatait: amikor leválasztod.</li>
  <li>A LinkedIn-hozzászólásokat 48 óra, a Facebook- és Instagram-hozzászólásokat 90 nap után.</li>
  <li>Az egyetlen posztban sem használt feltöltéseket 14 nap után.</li>
  <li>Az értesítéseket 60, a nem használt bejelentkezéseket 90 nap után.</li>
</ul>
<p>Az offline működéshez az alkalmazás a friss tartalmakat és az el nem küldött módosításokat a telefonodon is tárolja.</p>

<h2>A jogaid</h2>
<p>Az adataidat az általad kért szolgáltatás teljesítéséhez kezeljük, mások adatait, például a hozzászólásokat és a kapcsolattartók nevét pedig a biztonságos működéshez fűződő jogos érdek alapján. Az összekötés és a helymeghatározás önkéntes, és bármikor kikapcsolható.</p>
<p>A Beállítások → Fiók alatt exportálhatod az adataidat, és <a href="deletion?language=hu">törölheted a fiókodat</a>. Helyesbítéshez, korlátozáshoz vagy tiltakozáshoz írj nekünk: {% include "legal/contact.html" %}. Panaszt az adatvédelmi hatóságnál is tehetsz.</p>
{% endblock %}
