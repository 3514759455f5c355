<resources>
    <string name="app_name">Startklar</string>
</resources>
