<resources>
  <!-- Android 12 draws the launch screen itself, with the launcher icon on this background. -->
  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowSplashScreenBackground">@color/charcoal</item>
  </style>
</resources>
