<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="dictate_idea">Idee diktieren</string>
    <string name="idea_not_saved">Deine Idee konnte nicht gespeichert werden</string>
    <string name="idea_saved">In deinen Ideen gespeichert</string>
    <string name="save_as_idea">Als Idee speichern</string>
    <string name="widget_description">Sieh, wann und wo dein nächster Beitrag erscheint.</string>
    <string name="widget_name">Nächster Beitrag</string>
    <string name="widget_signed_out">Melde dich an, um deinen nächsten Beitrag zu sehen.</string>
</resources>
