<resources>
    <color name="window_background">#0F1226</color>
    <color name="accent">#FFB86B</color>
</resources>
