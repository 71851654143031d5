<resources>
    <color name="accent">#FF9500</color>
    <color name="background">#1B1B1D</color>
</resources>
