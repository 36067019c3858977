<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.125"
        android:scaleY="1.125"
        android:translateX="27"
        android:translateY="36">
        <path
            android:fillColor="@color/accent"
            android:pathData="M24,6.2A12.65,12.65 0,0 1,24 25.8A12.65,12.65 0,0 1,24 6.2Z" />
        <path
            android:pathData="M3.35,16a12.65,12.65 0,1 0,25.3 0a12.65,12.65 0,1 0,-25.3 0ZM19.35,16a12.65,12.65 0,1 0,25.3 0a12.65,12.65 0,1 0,-25.3 0Z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="3" />
    </group>
</vector>
