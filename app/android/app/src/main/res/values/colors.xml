<resources>
    <color name="chrome">#111C2E</color>
    <color name="accent">#FFB13D</color>
</resources>
