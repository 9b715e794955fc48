<!-- Up to Android 11. Only what is listed leaves the phone, so the journal never does. -->
<full-backup-content>
    <include domain="database" path="progress.db" />
    <include domain="database" path="progress.db-journal" />
    <include domain="database" path="progress.db-wal" />
</full-backup-content>
