<resources>
    <color name="splash_background">#0F1226</color>
    <color name="window_background">#FBF7F1</color>
    <color name="accent">#A8480B</color>
</resources>
