<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <application>
        <meta-data android:name="firebase_crashlytics_collection_enabled" android:value="false" />
    </application>
</manifest>
