<!-- The six-hour period only recovers from a lost midnight alarm. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
  android:description="@string/widget_description"
  android:initialLayout="@layout/rn_widget"
  android:minWidth="250dp"
  android:minHeight="146dp"
  android:previewImage="@drawable/today_widget_preview"
  android:resizeMode="horizontal|vertical"
  android:targetCellWidth="4"
  android:targetCellHeight="2"
  android:updatePeriodMillis="21600000"
  android:widgetCategory="home_screen" />
