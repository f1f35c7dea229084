<resources>
    <style name="LaunchTheme" parent="AppTheme" />
</resources>
