<?xml version="1.0" encoding="utf-8"?>
<!--
  Assistant replaces {feature} with the id of the shortcut whose name was spoken. The shortcuts have
  no label or intent, so the launcher shows only those that device/quickActions.js registers.
-->
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:app="http://schemas.android.com/apk/res-auto">

  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="fandeck:///{feature}" />
      <parameter
        android:name="feature"
        android:key="feature"
        android:required="true"
        app:shortcutMatchRequired="true" />
    </intent>
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="fandeck://browse" />
    </intent>
  </capability>

  <shortcut android:shortcutId="random">
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_random_names" />
    </capability-binding>
  </shortcut>

  <shortcut android:shortcutId="camera">
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_camera_names" />
    </capability-binding>
  </shortcut>

  <shortcut android:shortcutId="ambient">
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_ambient_names" />
    </capability-binding>
  </shortcut>

  <shortcut android:shortcutId="create">
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_create_names" />
    </capability-binding>
  </shortcut>
</shortcuts>
