<resources>
    <string name="app_name">Faxroom</string>
</resources>
