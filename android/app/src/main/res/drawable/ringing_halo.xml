<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape android:shape="oval">
            <solid android:color="@color/ringing_overlay" />
        </shape>
    </item>
    <item android:bottom="24dp" android:left="24dp" android:right="24dp" android:top="24dp">
        <shape android:shape="oval">
            <solid android:color="@color/ringing_overlay" />
        </shape>
    </item>
</layer-list>
