<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="dictate_idea">Ötlet diktálása</string>
    <string name="idea_not_saved">Nem sikerült menteni az ötletedet</string>
    <string name="idea_saved">Elmentve az ötleteid közé</string>
    <string name="save_as_idea">Mentés ötletként</string>
    <string name="widget_description">Nézd meg, mikor és hol jelenik meg a következő posztod.</string>
    <string name="widget_name">Következő poszt</string>
    <string name="widget_signed_out">Jelentkezz be, hogy lásd a következő posztodat.</string>
</resources>
