<resources>
    <string name="app_name">粵語轉錄</string>
</resources>
