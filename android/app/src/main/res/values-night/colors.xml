<resources>
    <color name="accent">#83B8EC</color>
    <color name="launch_background">#16222F</color>
    <color name="window_background">#0E141B</color>
</resources>
