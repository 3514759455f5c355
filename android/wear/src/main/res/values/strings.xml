<resources>
    <string name="channel_alarm">Alarm</string>
    <string name="channel_nudge">Family</string>
    <string name="complication_label">Leave time</string>
    <string name="complication_preview_time" translatable="false">06:53</string>
    <string name="complication_no_time" translatable="false">–</string>
    <string name="phone_app_missing">Install Startklar on your phone. The watch needs it.</string>
    <string name="phone_app_unopened">Open Startklar on your phone once.</string>
    <string name="phone_unreachable">Your phone is out of reach. The times may be old.</string>
    <string name="countdown_minutes">%1$d min left</string>
    <string name="steps_title">Steps</string>
    <string name="cant_go">I can’t go</string>
    <string name="cant_go_title">Why not?</string>
    <string name="cant_go_sent">Sent to your phone</string>
    <string name="cant_go_pending">Your “I can’t go” is waiting for your phone.</string>
    <string name="send_failed">That didn’t work. Try it on your phone.</string>
</resources>
