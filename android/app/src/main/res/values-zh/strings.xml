<resources>
    <string name="app_name">路通</string>
</resources>
