<resources>
    <color name="accent">#6AAEFF</color>
    <color name="window_background">#121214</color>
</resources>
