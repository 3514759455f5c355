<resources>
    <string name="channel_alarm">Wecker</string>
    <string name="channel_nudge">Familie</string>
    <string name="complication_label">Losgehen</string>
    <string name="phone_app_missing">Installiere Startklar auf deinem Handy. Die Uhr braucht es.</string>
    <string name="phone_app_unopened">Öffne Startklar einmal auf deinem Handy.</string>
    <string name="phone_unreachable">Dein Handy ist nicht erreichbar. Die Zeiten können alt sein.</string>
    <string name="countdown_minutes">Noch %1$d Min.</string>
    <string name="steps_title">Schritte</string>
    <string name="cant_go">Ich kann nicht</string>
    <string name="cant_go_title">Warum nicht?</string>
    <string name="cant_go_sent">Ans Handy gesendet</string>
    <string name="cant_go_pending">Dein „Ich kann nicht“ wartet auf dein Handy.</string>
    <string name="send_failed">Das hat nicht geklappt. Versuch es am Handy.</string>
</resources>
