<resources>
    <string name="channel_ringing">Klingelnder Wecker</string>
    <string name="channel_countdown">Countdown auf dem Sperrbildschirm</string>
    <string name="channel_tracking">Standort während einer Fahrt</string>
    <string name="snooze_with_count">%1$s (noch %2$d/%3$d)</string>
    <string name="widget_small_label">Losgehen</string>
    <string name="widget_medium_label">Losgehen und Puffer</string>
    <string name="widget_large_label">Dein Morgen</string>
    <string name="widget_description">Zeigt, wann du losmusst und wie viel Zeit du hast.</string>
    <string name="widget_preview_caption">Losgehen um</string>
    <string name="widget_preview_buffer">Entspannt</string>
</resources>
