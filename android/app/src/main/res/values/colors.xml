<resources>
    <color name="ground">#F9FAFB</color>
    <color name="icon_ground">#1A1A1A</color>
</resources>
