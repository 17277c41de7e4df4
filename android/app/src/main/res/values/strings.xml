<resources>
    <string name="app_name">Weirline</string>
</resources>
