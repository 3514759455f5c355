<resources>
    <string name="channel_ringing">Ringing alarm</string>
    <string name="channel_countdown">Countdown on the lock screen</string>
    <string name="channel_tracking">Location during a trip</string>
    <string name="snooze_with_count">%1$s (%2$d/%3$d left)</string>
    <string name="widget_small_label">Leave time</string>
    <string name="widget_medium_label">Leave time and buffer</string>
    <string name="widget_large_label">Your morning</string>
    <string name="widget_description">Shows when to leave and how much time you have.</string>
    <string name="widget_preview_caption">Leave at</string>
    <string name="widget_preview_time" translatable="false">06:53</string>
    <string name="widget_preview_buffer">Relaxed</string>
</resources>
