<resources>
    <string name="app_name">Magamkok</string>
</resources>
