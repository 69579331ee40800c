<resources>
    <string name="app_name">Ovalo</string>
</resources>
