<!-- Android uses only the shape, and tints it. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="58"
    android:viewportHeight="58">
    <group android:translateX="-19" android:translateY="-19">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M24,58 a6,6 0 0 1 12,0 V66 a6,6 0 0 1 -12,0 Z M42,44 a6,6 0 0 1 12,0 V66 a6,6 0 0 1 -12,0 Z M60,30 a6,6 0 0 1 12,0 V66 a6,6 0 0 1 -12,0 Z" />
    </group>
</vector>
