<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="50" android:viewportHeight="50">
    <group android:translateX="-7" android:translateY="-7">
        <path android:pathData="M12,19h17c13,0 9,17 23,17" android:strokeColor="#FFFFFF" android:strokeWidth="4.5" android:strokeLineCap="round" />
        <path android:pathData="M12,28h15c12,0 9,17 25,17" android:strokeColor="#FFFFFF" android:strokeWidth="4.5" android:strokeLineCap="round" />
        <path android:pathData="M17,35h8l7,13H17z" android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="2" android:strokeLineJoin="round" />
    </group>
</vector>
