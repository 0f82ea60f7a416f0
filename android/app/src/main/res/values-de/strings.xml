<resources>
    <string name="app_name">Wartezimmer</string>
</resources>
