<resources>
    <string name="app_name">Nearhaven</string>
</resources>
