<!-- The 48-unit mark fills the 72 dp of the 108 dp layer that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="72"
  android:viewportHeight="72">
  <group android:translateX="12" android:translateY="12">
    <path
      android:pathData="M29,18l7,6 -7,6M14,10l7,6 -7,6M14,26l7,6 -7,6"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="3.6" />
  </group>
</vector>
