<resources>
    <string name="app_name">SafarSouq</string>
</resources>
