<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="120"
    android:viewportHeight="120">
    <group android:translateX="36" android:translateY="36">
        <path
            android:pathData="M7,22 v-1 a9,9 0 0 1 9,-9 h24 m-7,-7 l7,7 l-7,7 M41,26 v1 a9,9 0 0 1 -9,9 H8 m7,7 l-7,-7 l7,-7"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
    </group>
</vector>
