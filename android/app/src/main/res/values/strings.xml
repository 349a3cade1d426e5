<resources>
    <string name="app_name">Lutong</string>
</resources>
