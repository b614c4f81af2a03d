<resources>
    <string name="app_name">Gavelday</string>
</resources>
