<resources>
    <string name="app_name">Panbar</string>
</resources>
