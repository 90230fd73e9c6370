<?xml version="1.0" encoding="utf-8"?>
<!-- The gradient spans the central 72 dp, which is the part that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0 h108 v108 h-108 z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startX="18"
                android:startY="18"
                android:endX="90"
                android:endY="90"
                android:startColor="#0000FF"
                android:centerColor="#6B1BFF"
                android:endColor="#DC1FFF" />
        </aapt:attr>
    </path>
</vector>
