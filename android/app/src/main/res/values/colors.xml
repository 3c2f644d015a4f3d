<resources>
    <color name="accent">#085CA7</color>
    <color name="icon_background">#085CA7</color>
    <color name="launch_background">#085CA7</color>
    <color name="window_background">#F1F3F7</color>
</resources>
