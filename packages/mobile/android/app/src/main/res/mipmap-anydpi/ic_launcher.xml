<!-- The launcher icon on Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="116"
    android:viewportHeight="116">
    <group
        android:translateX="8"
        android:translateY="8">
        <path
            android:fillColor="#0761E0"
            android:pathData="M24,0 H76 A24,24 0 0 1 100,24 V76 A24,24 0 0 1 76,100 H24 A24,24 0 0 1 0,76 V24 A24,24 0 0 1 24,0 Z" />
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
