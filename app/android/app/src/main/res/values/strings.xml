<resources>
    <string name="app_name">Sunup</string>
</resources>
