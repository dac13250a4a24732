<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Cloud backup omits the photos: above 25 MB, Android backs up nothing. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="SQLite/" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite/" />
    <include domain="file" path="collection/" />
  </device-transfer>
</data-extraction-rules>
