<!-- "clock-alert" of Material Design Icons (Apache-2.0) -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@android:color/white"
        android:pathData="M20.02 12H21.98V18H20.02ZM20.02 20.02H21.98V21.98H20.02ZM12 2.02Q9.28 2.02 6.98 3.35Q4.69 4.69 3.35 6.98Q2.02 9.28 2.02 12Q2.02 14.72 3.35 17.02Q4.69 19.31 6.98 20.65Q9.28 21.98 12 21.98Q15.19 21.98 18 20.02V9.98H21.8Q21.38 7.73 19.95 5.91Q18.52 4.08 16.43 3.05Q14.34 2.02 12 2.02ZM16.22 16.22 11.02 12.98V6.98H12.52V12.19L17.02 14.91Z" />
</vector>
