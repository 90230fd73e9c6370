<resources>
    <color name="app_background">#0B1020</color>
    <color name="app_primary">#9C9CFF</color>
</resources>
