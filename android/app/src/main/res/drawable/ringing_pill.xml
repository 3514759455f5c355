<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="32dp" />
    <solid android:color="@color/ringing_button_fill" />
</shape>
