<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <!-- A static shortcut clears its target's task. NoteActivity has its own, so open screens survive. -->
    <shortcut
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="dictate_idea"
        android:shortcutShortLabel="@string/dictate_idea">
        <intent
            android:action="android.intent.action.CREATE_NOTE"
            android:targetClass="app.weekvoice.NoteActivity"
            android:targetPackage="app.weekvoice" />
    </shortcut>
</shortcuts>
