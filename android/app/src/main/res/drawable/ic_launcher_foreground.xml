<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <path android:fillColor="#000000" android:pathData="M42,61a8,8 0,1 0,16 0a8,8 0,1 0,-16 0z" />
    <path android:fillColor="#000000" android:pathData="M64,61a8,8 0,1 0,16 0a8,8 0,1 0,-16 0z" />
    <path android:fillColor="#000000" android:pathData="M86,61a8,8 0,1 0,16 0a8,8 0,1 0,-16 0z" />
    <path android:fillColor="#000000" android:pathData="M42,83a8,8 0,1 0,16 0a8,8 0,1 0,-16 0z" />
    <path android:fillColor="#000000" android:pathData="M64,83a8,8 0,1 0,16 0a8,8 0,1 0,-16 0z" />
    <path android:fillColor="#000000" android:pathData="M86,83a8,8 0,1 0,16 0a8,8 0,1 0,-16 0z" />
</vector>
