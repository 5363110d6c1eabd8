<resources>
    <string name="app_name">Tulha</string>
</resources>
