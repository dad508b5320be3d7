<resources>
    <string name="app_name">Fieldlight</string>
</resources>
