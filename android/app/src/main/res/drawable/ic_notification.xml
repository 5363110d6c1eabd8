<!-- The status bar icon. src/services/phone/alerts.ts names it. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="-12" android:translateY="-12">
        <path android:fillColor="#FFFFFF" android:pathData="@string/logo_silhouette" />
    </group>
</vector>
