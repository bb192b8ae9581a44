{% extends "legal/base.html" %}
{% block content %}
<p class="summary">A Weekvoice-fiókodat az alkalmazásban törölheted, a próbaidőszak vagy a csomag lejárta után is. A törlés azonnali, és nem vonható vissza.</p>

<h2>Így törölheted a fiókodat</h2>
<ol>
  <li>Ha a saját munkaterületednek más tagjai is vannak, a <b>Beállítások → Csapat</b> alatt tedd egyiküket tulajdonossá, vagy távolítsd el őket.</li>
  <li>Nyisd meg a <b>Beállítások → Fiók</b> oldalt. Ha szeretnél másolatot, előbb exportáld az adataidat, és töltsd le a bennük hivatkozott képeket és videókat.</li>
  <li>Koppints a <b>Fiók törlése</b> gombra, és erősítsd meg.</li>
</ol>
<p>Ha nincs meg az alkalmazás, írj a fiókod címéről ide: {% include "legal/contact.html" %}, és az üzemeltető ({{ operator_name }}) törli helyetted.</p>

<h2>Mi törlődik?</h2>
<ul>
  <li>A profilod, a bejelentkezéseid, az értesítéseid, a tartózkodási helyeid és a meghívóid.</li>
  <li>A saját munkaterületeid a márkákkal, ötletekkel, posztokkal, képekkel, videókkal, logóval, statisztikákkal, jelentésekkel és hozzáférési tokenekkel együtt. Az ott ütemezett posztok nem jelennek meg.</li>
  <li>Más munkaterületeken: a tagságod, a jóváhagyási linkjeid, a Canva-kapcsolatod és a forrásaid a bejegyzéseikkel, a kapcsolattartók nevével és a belépési adatokkal együtt.</li>
</ul>

<h2>Mi marad meg?</h2>
<ul>
  <li>A közzétett posztok megmaradnak a közösségi oldalakon, az exportált naptárak pedig a Notionben.</li>
  <li>Más munkaterületeken az ötleteid, posztjaid, feltöltéseid, megjegyzéseid és jóváhagyásaid a neved nélkül maradnak meg. A többi tag értesítéseiben a neved még legfeljebb 60 napig szerepelhet.</li>
  <li>A csatornák a munkaterülethez tartoznak. Ha más munkaterületén személyes profilt kötöttél össze, előbb válaszd le.</li>
  <li>A biztonsági mentésekben a felülírásukig marad másolat.</li>
  <li>A fizetős csomagot ott kell lemondanod, ahol megvetted.</li>
</ul>

<h2>Egyetlen kapcsolat eltávolítása</h2>
<p>Ha a <b>Beállítások → Források és csatornák</b> alatt leválasztasz egy forrást, töröljük a bejegyzéseit és a belépési adatait. Csatornánál a hozzáférési tokent és az összegyűjtött hozzászólásokat töröljük; a posztok és a statisztikák megmaradnak. Ha az engedélyt is visszavonnád, távolítsd el a Weekvoice-t az adott szolgáltatás fiókbeállításaiban.</p>
{% endblock %}
