<resources>
    <string name="app_name">Pacefolk</string>
</resources>
