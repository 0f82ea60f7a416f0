<resources>
    <string name="app_name">Sala d’attesa</string>
</resources>
