<!-- "check-circle" of Material Design Icons (Apache-2.0) -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@android:color/white"
        android:pathData="M12 2.02Q9.28 2.02 6.98 3.35Q4.69 4.69 3.35 6.98Q2.02 9.28 2.02 12Q2.02 14.72 3.35 17.02Q4.69 19.31 6.98 20.65Q9.28 21.98 12 21.98Q14.72 21.98 17.02 20.65Q19.31 19.31 20.65 17.02Q21.98 14.72 21.98 12Q21.98 9.28 20.65 6.98Q19.31 4.69 17.02 3.35Q14.72 2.02 12 2.02ZM9.98 17.02 5.02 12 6.42 10.59 9.98 14.16 17.58 6.56 18.98 8.02Z" />
</vector>
