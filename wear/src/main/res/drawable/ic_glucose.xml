<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M12,2.5C9.5,6 5,10.4 5,14.5a7,7 0,0 0,14 0C19,10.4 14.5,6 12,2.5Z" />
</vector>
