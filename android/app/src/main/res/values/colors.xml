<resources>
    <!-- The values of src/styles/colors.ts. -->
    <color name="primary">#40E0D0</color>
    <color name="accent_foreground">#00707A</color>
    <color name="background">#FFFFFF</color>
</resources>
