<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="-13" android:translateY="-11">
        <path
            android:pathData="M26,71h27a10.5,10.5 0,0 0,0 -21H36a10.5,10.5 0,0 1,0 -21h9"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="11" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M54,29a12,12 0,1 0,24 0a12,12 0,1 0,-24 0z" />
    </group>
</vector>
