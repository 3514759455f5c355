<!-- The buttons stay under the thumb; the texts scroll if a large font needs it. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    android:id="@+id/ringing_screen"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fitsSystemWindows="true"
    tools:ignore="UselessParent,UseAppTint">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:orientation="vertical"
        android:padding="24dp">

        <ScrollView
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_weight="1"
            android:fillViewport="true">

            <LinearLayout
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:gravity="center"
                android:orientation="vertical">

                <TextView
                    android:id="@+id/buffer_chip"
                    style="@style/RingingText"
                    android:layout_marginBottom="16dp"
                    android:background="@drawable/ringing_pill"
                    android:drawablePadding="8dp"
                    android:paddingHorizontal="16dp"
                    android:paddingVertical="8dp"
                    android:textColor="@android:color/white"
                    android:textSize="16sp"
                    android:visibility="gone" />

                <TextClock
                    style="@style/RingingText"
                    android:fontFamily="@font/figtree_extrabold"
                    android:format12Hour="HH:mm"
                    android:format24Hour="HH:mm"
                    android:textSize="66sp" />

                <ImageView
                    android:id="@+id/alarm_icon"
                    android:layout_width="176dp"
                    android:layout_height="176dp"
                    android:layout_marginVertical="16dp"
                    android:background="@drawable/ringing_halo"
                    android:importantForAccessibility="no"
                    android:padding="52dp"
                    android:tint="@color/on_level" />

                <TextView
                    android:id="@+id/alarm_title"
                    style="@style/RingingText"
                    android:accessibilityHeading="true"
                    android:fontFamily="@font/figtree_extrabold"
                    android:textSize="36sp" />

                <TextView
                    android:id="@+id/alarm_body"
                    style="@style/RingingText"
                    android:layout_marginTop="8dp"
                    android:fontFamily="@font/figtree_medium" />
            </LinearLayout>
        </ScrollView>

        <Button
            android:id="@+id/dismiss_button"
            style="@style/RingingButton" />

        <Button
            android:id="@+id/snooze_button"
            style="@style/RingingButton" />

        <Button
            android:id="@+id/open_button"
            style="@style/RingingButton"
            android:background="?android:attr/selectableItemBackground"
            android:minHeight="56dp"
            android:textColor="@color/on_level" />
    </LinearLayout>
</FrameLayout>
