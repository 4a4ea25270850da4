<!-- The values of src/theme/tokens.ts that native views need. -->
<resources>
    <color name="brand">#0761E0</color>
    <color name="primary">#0761E0</color>
    <color name="background">#FCFCFC</color>
</resources>
