<resources>
    <color name="chrome">#0A111D</color>
</resources>
