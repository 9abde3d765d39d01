<!-- The mark at 96 dp, on the canvas that the splash screen of Android 12 expects. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="96" android:translateY="96">
        <path
            android:fillColor="@color/primary"
            android:pathData="M26,0 H70 a26,26 0 0 1 26,26 V70 a26,26 0 0 1 -26,26 H26 a26,26 0 0 1 -26,-26 V26 a26,26 0 0 1 26,-26 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M24,58 a6,6 0 0 1 12,0 V66 a6,6 0 0 1 -12,0 Z M42,44 a6,6 0 0 1 12,0 V66 a6,6 0 0 1 -12,0 Z M60,30 a6,6 0 0 1 12,0 V66 a6,6 0 0 1 -12,0 Z" />
    </group>
</vector>
