<?xml version="1.0" encoding="utf-8"?>
<!-- These are loaded by name, which the resource shrinker cannot detect. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/first_light,@raw/marimba,@raw/harbour_bells,@raw/morning_birds,@raw/bright_pulse,@drawable/ic_notification" />
