<?xml version="1.0" encoding="utf-8"?>
<!-- From src/styles/palette.json. -->
<resources>
    <color name="background">#0B171D</color>
    <color name="primary">#4FD6CB</color>
    <color name="surface">#14252D</color>
    <color name="text">#EAF2F4</color>
    <color name="text_muted">#9DB2BB</color>
</resources>
