<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="96dp"
  android:height="96dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path
    android:fillColor="@color/cobalt"
    android:pathData="M13,0h22a13,13 0,0 1,13 13v22a13,13 0,0 1,-13 13h-22a13,13 0,0 1,-13 -13v-22a13,13 0,0 1,13 -13z" />
  <path
    android:pathData="M29,18l7,6 -7,6M14,10l7,6 -7,6M14,26l7,6 -7,6"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="3.6" />
</vector>
