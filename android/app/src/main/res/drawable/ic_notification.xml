<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M14,13 l-8.381,8.38 a2.122,2.122 0 0 1 -3.001,-3 l8.384,-8.381 M16,16 l6,-6 M21.5,10.5 l-8,-8 M8,8 l6,-6 M8.5,7.5 l8,8"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
