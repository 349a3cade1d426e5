<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- app/build.gradle merges this file only when .env sets the key. -->
    <application>
        <meta-data
            android:name="com.google.android.geo.API_KEY"
            android:value="@string/GOOGLE_MAPS_API_KEY" />
    </application>
</manifest>
