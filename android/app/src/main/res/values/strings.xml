<resources>
    <string name="app_name">Wellmet</string>
</resources>
