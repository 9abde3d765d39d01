<!-- A launcher shows the middle two thirds. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M24,58 a6,6 0 0 1 12,0 V66 a6,6 0 0 1 -12,0 Z M42,44 a6,6 0 0 1 12,0 V66 a6,6 0 0 1 -12,0 Z M60,30 a6,6 0 0 1 12,0 V66 a6,6 0 0 1 -12,0 Z" />
    </group>
</vector>
