<resources>
    <color name="accent">#0761E0</color>
    <color name="bootsplash_background">#0761E0</color>
    <color name="brand">#0761E0</color>
    <color name="window_background">#FCFCFC</color>
</resources>
