<?xml version="1.0" encoding="utf-8"?>
<!--
  The Privacy screen promises that no record or thumbnail is backed up. From Android 12,
  allowBackup="false" no longer stops a device-to-device transfer, so every domain is excluded.
  Thumbnails and the AsyncStorage database are in the "file" domain.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
        <exclude domain="root" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
        <exclude domain="root" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
