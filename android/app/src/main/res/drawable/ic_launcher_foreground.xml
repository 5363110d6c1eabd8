<!-- The margin keeps the mark inside every launcher's mask. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path android:fillColor="@color/logo_cream" android:pathData="@string/logo_barn" />
        <path android:fillColor="@color/logo_green" android:pathData="@string/logo_stem" />
        <path android:fillColor="@color/logo_green" android:pathData="@string/logo_left_leaf" />
        <path android:fillColor="@color/logo_gold" android:pathData="@string/logo_right_leaf" />
    </group>
</vector>
