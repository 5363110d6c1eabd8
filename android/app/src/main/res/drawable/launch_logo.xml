<!-- A 96 dp logo on the 288 dp canvas that Android 12's launch screen expects. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="96" android:translateY="96">
        <path
            android:fillColor="@color/logo_green"
            android:pathData="M22,0h52a22,22 0 0 1 22,22v52a22,22 0 0 1 -22,22h-52a22,22 0 0 1 -22,-22v-52a22,22 0 0 1 22,-22z" />
        <path android:fillColor="@color/logo_cream" android:pathData="@string/logo_barn" />
        <path android:fillColor="@color/logo_green" android:pathData="@string/logo_stem" />
        <path android:fillColor="@color/logo_green" android:pathData="@string/logo_left_leaf" />
        <path android:fillColor="@color/logo_gold" android:pathData="@string/logo_right_leaf" />
    </group>
</vector>
