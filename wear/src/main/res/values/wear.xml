<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@array/android_wear_capabilities">
    <!-- The phone sends snapshots only to watches that advertise this capability. -->
    <string-array name="android_wear_capabilities" translatable="false">
        <item>evenday_watch</item>
    </string-array>
</resources>
