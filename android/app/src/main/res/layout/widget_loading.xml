<!-- Shown until TypeScript has rendered the widget. -->
<ImageView xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_card"
    android:contentDescription="@string/app_name"
    android:scaleType="center"
    android:src="@drawable/ic_notification"
    android:tint="@color/primary"
    tools:ignore="UseAppTint" />
