<resources>
    <string name="app_name">Waiting Room</string>
</resources>
