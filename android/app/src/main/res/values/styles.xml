<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:windowBackground">@color/theme_background</item>
    <item name="colorAccent">@color/theme_primary</item>
  </style>

  <!-- Android 12 and later ignore launch_screen and draw the launcher icon themselves. -->
  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:statusBarColor">@color/theme_background</item>
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowLightStatusBar">?attr/isLightTheme</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/theme_background</item>
  </style>
</resources>
