<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 and 8 have no requireFlags, so they back up the database only. -->
<full-backup-content>
  <include domain="file" path="SQLite/" />
</full-backup-content>
