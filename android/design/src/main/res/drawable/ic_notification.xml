<!-- The outline of the app's mark in assets/icon/. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="56"
    android:viewportHeight="56">
    <path
        android:pathData="M6.5,14.5 A27,27 0 0 1 15,6.5 M49.5,14.5 A27,27 0 0 0 41,6.5 M9.5,30.5 A18.5,18.5 0 0 1 46.5,30.5 A18.5,18.5 0 0 1 9.5,30.5 M19.5,30.5 L26,37 L36.5,24.5"
        android:strokeColor="@android:color/white"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="5" />
</vector>
