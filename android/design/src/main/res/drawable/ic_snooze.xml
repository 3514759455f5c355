<!-- "volume-off" of Material Design Icons (Apache-2.0) -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@android:color/white"
        android:pathData="M12 3.98 9.89 6.09 12 8.2ZM4.27 3 3 4.27 7.73 9H3V15H6.98L12 20.02V13.27L16.27 17.53Q15.14 18.38 14.02 18.7V20.77Q16.03 20.3 17.67 18.94L19.73 21L21 19.73L12 10.73ZM18.98 12Q18.98 13.36 18.47 14.62L19.97 16.17Q21 14.2 21 12.05Q21 9.89 20.09 8.06Q19.17 6.23 17.58 4.97Q15.98 3.7 14.02 3.23V5.3Q16.17 5.95 17.58 7.8Q18.98 9.66 18.98 12ZM16.5 12Q16.5 10.69 15.82 9.61Q15.14 8.53 14.02 7.97V10.17L16.45 12.61Q16.5 12.42 16.5 12Z" />
</vector>
