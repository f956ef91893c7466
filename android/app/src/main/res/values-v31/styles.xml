<resources>
    <!-- Android 12 draws the launcher icon on this background. -->
    <style name="SplashTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/splash_background</item>
    </style>
</resources>
