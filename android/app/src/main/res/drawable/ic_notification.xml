<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="36"
  android:viewportHeight="36">
  <group android:translateX="-7" android:translateY="-6">
    <path
      android:pathData="M29,18l7,6 -7,6M14,10l7,6 -7,6M14,26l7,6 -7,6"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="3.6" />
  </group>
</vector>
