<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path
    android:fillColor="@android:color/white"
    android:pathData="M2,24a22,22 0 1 0 44,0a22,22 0 1 0 -44,0" />
  <path
    android:pathData="M14,18H18L28,30H34M14,30H18L28,18H34M31,15L34,18L31,21M31,27L34,30L31,33"
    android:strokeColor="@color/colorPrimary"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2.2" />
</vector>
