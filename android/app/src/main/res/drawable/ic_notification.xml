<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.5"
        android:scaleY="0.5"
        android:translateX="0"
        android:translateY="4">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M24,6.2A12.65,12.65 0,0 1,24 25.8A12.65,12.65 0,0 1,24 6.2Z" />
        <path
            android:pathData="M3.35,16a12.65,12.65 0,1 0,25.3 0a12.65,12.65 0,1 0,-25.3 0ZM19.35,16a12.65,12.65 0,1 0,25.3 0a12.65,12.65 0,1 0,-25.3 0Z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="3" />
    </group>
</vector>
