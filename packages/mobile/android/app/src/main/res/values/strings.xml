<resources>
    <string name="app_name">Drumo</string>
</resources>
