<resources>
    <color name="ground">#0F1114</color>
</resources>
