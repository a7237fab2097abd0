<resources>
  <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:windowBackground">@color/charcoal</item>
    <item name="colorAccent">@color/cobalt</item>
  </style>

  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:statusBarColor">@color/charcoal</item>
    <item name="android:windowBackground">@drawable/launch_screen</item>
  </style>
</resources>
