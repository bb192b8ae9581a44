<?xml version="1.0" encoding="utf-8"?>
<!-- From src/styles/palette.json. -->
<resources>
    <color name="background">#F4F7F8</color>
    <color name="primary">#0A6E7C</color>
    <color name="surface">#FFFFFF</color>
    <color name="text">#10242E</color>
    <color name="text_muted">#52666F</color>
</resources>
