<resources>
    <color name="ground">#11171D</color>
</resources>
