<resources>
    <string name="app_name">تبديلة</string>
</resources>
