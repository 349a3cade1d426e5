<!-- Themed icons use only the alpha channel, so the dashes are cut out. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group
        android:translateX="12"
        android:translateY="12">
        <path
            android:fillColor="@color/logo_road"
            android:fillType="evenOdd"
            android:pathData="M20,10 L28,10 L39,38 L9,38 Z M23.3,13 L24.7,13 L24.9,17 L23.1,17 Z M23,20.5 L25,20.5 L25.3,26 L22.7,26 Z M22.5,29.5 L25.5,29.5 L25.9,38 L22.1,38 Z" />
    </group>
</vector>
