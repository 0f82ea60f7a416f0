<resources>
    <string name="app_name">غرفة الانتظار</string>
</resources>
