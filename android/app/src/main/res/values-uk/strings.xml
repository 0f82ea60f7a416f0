<resources>
    <string name="app_name">Приймальня</string>
</resources>
