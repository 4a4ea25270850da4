<!-- The logo inside an adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="150"
    android:viewportHeight="150">
    <group
        android:translateX="25"
        android:translateY="25">
        <path
            android:pathData="M29,75 V41 A12,12 0 0 1 41,29 H75"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="13" />
        <path
            android:fillColor="#FFCC00"
            android:pathData="M49.5,60 a10.5,10.5 0 1 0 21,0 a10.5,10.5 0 1 0 -21,0 Z" />
    </group>
</vector>
