<resources>
    <string name="app_name">Tebdila</string>
</resources>
