<resources>
    <string name="app_name">Walkday</string>
</resources>
