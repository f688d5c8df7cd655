<resources>
    <!-- From Android 12 on, the system draws the launch screen. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
        <item name="android:windowSplashScreenBackground">@color/chrome</item>
    </style>
</resources>
