<resources>
    <string name="channel_ring">Alarma: %1$s</string>
    <string name="channel_ring_silent">Pantalla de alarma</string>
    <string name="channel_playback">Sonido en reproducción</string>
    <string name="channel_missed_alarm">Alarmas perdidas</string>
    <string name="direct_boot_title">Alarma</string>
    <string name="direct_boot_body">Desbloquea el teléfono para empezar la lección.</string>
    <string name="direct_boot_silence">Silenciar</string>
    <string name="sound_first_light">Primera luz</string>
    <string name="sound_marimba">Marimba</string>
    <string name="sound_harbour_bells">Campanas del puerto</string>
    <string name="sound_morning_birds">Pájaros al alba</string>
    <string name="sound_bright_pulse">Pulso brillante</string>
</resources>
