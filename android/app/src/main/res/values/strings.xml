<resources>
    <string name="app_name">Alinha</string>
</resources>
