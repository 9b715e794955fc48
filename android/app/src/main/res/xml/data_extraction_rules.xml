<!-- From Android 12. Only what is listed leaves the phone, so the journal never does. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="progress.db" />
        <include domain="database" path="progress.db-journal" />
        <include domain="database" path="progress.db-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="progress.db" />
        <include domain="database" path="progress.db-journal" />
        <include domain="database" path="progress.db-wal" />
    </device-transfer>
</data-extraction-rules>
