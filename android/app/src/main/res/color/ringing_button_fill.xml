<selector xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:alpha="0.3" android:color="@color/on_level" android:state_enabled="false" />
    <item android:color="@color/on_level" />
</selector>
