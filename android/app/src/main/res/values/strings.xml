<resources>
    <string name="app_name">Wakelore</string>
</resources>
