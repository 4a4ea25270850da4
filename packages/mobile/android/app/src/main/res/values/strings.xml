<resources>
    <string name="app_name" translatable="false">Esquina</string>
</resources>
