<resources>
    <string name="app_name">Cantonese Transcription</string>
</resources>
