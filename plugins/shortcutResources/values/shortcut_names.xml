<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string-array name="shortcut_random_names">
    <item>random palette</item>
    <item>a random palette</item>
  </string-array>
  <string-array name="shortcut_camera_names">
    <item>make palette from photo</item>
    <item>palette from photo</item>
    <item>camera</item>
  </string-array>
  <string-array name="shortcut_ambient_names">
    <item>ambient</item>
    <item>ambient mode</item>
  </string-array>
  <string-array name="shortcut_create_names">
    <item>new palette</item>
    <item>create</item>
  </string-array>
</resources>
