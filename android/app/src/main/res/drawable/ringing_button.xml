<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/ringing_ripple">
    <item android:drawable="@drawable/ringing_pill" />
</ripple>
