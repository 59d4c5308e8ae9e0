<resources>
    <string name="app_name">Faxroom</string>
    <!-- react-native-notifications posts to this ID when a notification names no channel. -->
    <string name="notification_channel_id" translatable="false">channel_01</string>
    <string name="notification_channel_name">Faxes</string>
</resources>
