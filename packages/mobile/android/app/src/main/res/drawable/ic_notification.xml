<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <group android:translateX="-12" android:translateY="-12">
        <path
            android:pathData="M18,42 v-6 a11,11 0 0 1 11,-11 h13 m-7,-7 l7,7 l-7,7"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
    </group>
</vector>
