<!-- A 96 dp logo on the 288 dp canvas that the splash screen expects. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group
        android:translateX="48"
        android:translateY="48">
        <path
            android:fillColor="@color/logo_background"
            android:pathData="M12,0 L36,0 A12,12 0 0 1 48,12 L48,36 A12,12 0 0 1 36,48 L12,48 A12,12 0 0 1 0,36 L0,12 A12,12 0 0 1 12,0 Z" />
        <path
            android:fillColor="@color/logo_road"
            android:pathData="M20,10 L28,10 L39,38 L9,38 Z" />
        <path
            android:fillColor="@color/logo_dashes"
            android:pathData="M23.3,13 L24.7,13 L24.9,17 L23.1,17 Z M23,20.5 L25,20.5 L25.3,26 L22.7,26 Z M22.5,29.5 L25.5,29.5 L25.9,38 L22.1,38 Z" />
    </group>
</vector>
