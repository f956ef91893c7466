<?xml version="1.0" encoding="utf-8"?>
<!-- Only the database and the settings. Downloads and triggers are derived from them. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="wakelore.db" />
        <include domain="database" path="wakelore.db-wal" />
        <include domain="database" path="AsyncStorage" />
        <include domain="database" path="AsyncStorage-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="wakelore.db" />
        <include domain="database" path="wakelore.db-wal" />
        <include domain="database" path="AsyncStorage" />
        <include domain="database" path="AsyncStorage-wal" />
    </device-transfer>
</data-extraction-rules>
