<resources>
    <color name="background">#F8FAFC</color>
    <color name="primary">#2563EB</color>
    <color name="launcher_background">#2563EB</color>
</resources>
