<resources>
    <string name="app_name">清堰</string>
</resources>
