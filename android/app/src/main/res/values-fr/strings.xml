<resources>
    <string name="channel_ring">Alarme : %1$s</string>
    <string name="channel_ring_silent">Écran d’alarme</string>
    <string name="channel_playback">Son en cours de lecture</string>
    <string name="channel_missed_alarm">Alarmes manquées</string>
    <string name="direct_boot_title">Alarme</string>
    <string name="direct_boot_body">Déverrouillez votre téléphone pour commencer la leçon.</string>
    <string name="direct_boot_silence">Couper le son</string>
    <string name="sound_first_light">Première lueur</string>
    <string name="sound_marimba">Marimba</string>
    <string name="sound_harbour_bells">Cloches du port</string>
    <string name="sound_morning_birds">Oiseaux du matin</string>
    <string name="sound_bright_pulse">Pulsation vive</string>
</resources>
