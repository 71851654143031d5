<resources>
    <color name="accent">#E4760F</color>
    <color name="background">#FFFFFF</color>
    <color name="bootsplash_background">#1C1629</color>
</resources>
