<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <!-- Nothing is uploaded to Google Drive. -->
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <!-- Shared preferences stay behind: the new phone lacks the keys to the secrets in them. -->
  <device-transfer>
    <include domain="file" path="." />
    <include domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
