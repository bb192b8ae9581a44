<resources>
    <string name="app_name">Weekvoice</string>
</resources>
