<resources>
    <string name="app_name">Salle d’attente</string>
</resources>
