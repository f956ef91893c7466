<resources>
    <string name="app_name" translatable="false">Wakelore</string>
    <string name="channel_ring">Alarm: %1$s</string>
    <string name="channel_ring_silent">Alarm screen</string>
    <string name="channel_playback">Playing sound</string>
    <string name="channel_missed_alarm">Missed alarms</string>
    <string name="direct_boot_title">Alarm</string>
    <string name="direct_boot_body">Unlock your phone to start the lesson.</string>
    <string name="direct_boot_silence">Silence</string>
    <string name="sound_first_light">First light</string>
    <string name="sound_marimba">Marimba</string>
    <string name="sound_harbour_bells">Harbour bells</string>
    <string name="sound_morning_birds">Morning birds</string>
    <string name="sound_bright_pulse">Bright pulse</string>
</resources>
