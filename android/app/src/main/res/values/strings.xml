<resources>
  <string name="app_name">Paceflock</string>
</resources>
