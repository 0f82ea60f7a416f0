<resources>
    <color name="brand">#00668C</color>
    <color name="ground">#F0F3F5</color>
</resources>
