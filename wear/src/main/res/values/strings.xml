<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Evenday</string>
    <string name="glucose">Glucose</string>
    <string name="no_value">– –</string>
    <string name="no_readings">No readings</string>
    <string name="no_recent_reading">No recent reading</string>
    <string name="connect_sensor">Connect a sensor in Evenday on your phone.</string>
    <string name="reading_time">At %1$s</string>
    <string name="minutes_ago_suffix">" min ago"</string>
    <string name="hours_ago_suffix">" h ago"</string>
</resources>
