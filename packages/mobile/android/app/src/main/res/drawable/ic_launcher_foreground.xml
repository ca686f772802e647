<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="90"
    android:viewportHeight="90">
    <group android:translateX="15" android:translateY="15">
        <path
            android:pathData="M18,42 v-6 a11,11 0 0 1 11,-11 h13 m-7,-7 l7,7 l-7,7"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
    </group>
</vector>
