<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of assets/logo.svg. The ball's patches are transparent, so it also serves as the themed icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path
            android:pathData="M26,71h27a10.5,10.5 0,0 0,0 -21H36a10.5,10.5 0,0 1,0 -21h9"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="11" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M54,29a12,12 0,1 0,24 0a12,12 0,1 0,-24 0zM66 24.4L70.37 27.58L68.7 32.72L63.3 32.72L61.63 27.58ZM66 21.6L62.37 19.04A10.6 10.6 0 0 1 69.63 19.04ZM73.04 26.71L74.35 22.47A10.6 10.6 0 0 1 76.59 29.37ZM70.35 34.99L74.79 34.93A10.6 10.6 0 0 1 68.92 39.19ZM61.65 34.99L63.08 39.19A10.6 10.6 0 0 1 57.21 34.93ZM58.96 26.71L55.41 29.37A10.6 10.6 0 0 1 57.65 22.47Z" />
    </group>
</vector>
