<resources>
    <color name="brand">#005EB8</color>
    <color name="ground">#F0F3F5</color>
</resources>
