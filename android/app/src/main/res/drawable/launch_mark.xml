<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path android:pathData="M121,92 h46 a29,29 0 0 1 29,29 v46 a29,29 0 0 1 -29,29 h-46 a29,29 0 0 1 -29,-29 v-46 a29,29 0 0 1 29,-29 z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startX="92"
                android:startY="92"
                android:endX="175.2"
                android:endY="196"
                android:startColor="@color/action_light"
                android:endColor="@color/action_deep" />
        </aapt:attr>
    </path>
    <group
        android:scaleX="2.427"
        android:scaleY="2.427"
        android:translateX="114.88"
        android:translateY="114.88">
        <path
            android:pathData="M14,13 l-8.381,8.38 a2.122,2.122 0 0 1 -3.001,-3 l8.384,-8.381 M16,16 l6,-6 M21.5,10.5 l-8,-8 M8,8 l6,-6 M8.5,7.5 l8,8"
            android:strokeColor="@color/highlight"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
