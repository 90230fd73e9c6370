<resources>
    <color name="bootsplash_background">#6B1BFF</color>
    <color name="app_background">#FFFFFF</color>
    <color name="app_primary">#0000FF</color>
</resources>
