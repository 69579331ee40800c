<?xml version="1.0" encoding="utf-8"?>
<!--
  From Android 12, allowBackup="false" no longer stops a device-to-device transfer.
  The "file" domain is react-native-fs's DocumentDirectoryPath.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="thumbnails" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="thumbnails" />
    </device-transfer>
</data-extraction-rules>
