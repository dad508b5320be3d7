<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="66"
    android:viewportHeight="66">
    <path android:fillColor="#FFFFFF" android:pathData="M3,22a8,8 0,1 0,16 0a8,8 0,1 0,-16 0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M25,22a8,8 0,1 0,16 0a8,8 0,1 0,-16 0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M47,22a8,8 0,1 0,16 0a8,8 0,1 0,-16 0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M3,44a8,8 0,1 0,16 0a8,8 0,1 0,-16 0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M25,44a8,8 0,1 0,16 0a8,8 0,1 0,-16 0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M47,44a8,8 0,1 0,16 0a8,8 0,1 0,-16 0z" />
</vector>
