<resources>
    <string name="app_name">Sidefoot</string>
</resources>
