<resources>
    <string name="app_name">Bekleme Odası</string>
</resources>
