<resources>
    <string name="app_name">Pestmark</string>
</resources>
