<!-- The logo as a status bar silhouette. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group
        android:translateX="-16"
        android:translateY="-16">
        <path
            android:pathData="M29,75 V41 A12,12 0 0 1 41,29 H75"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="13" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M49.5,60 a10.5,10.5 0 1 0 21,0 a10.5,10.5 0 1 0 -21,0 Z" />
    </group>
</vector>
