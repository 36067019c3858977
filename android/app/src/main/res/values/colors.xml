<resources>
    <!-- These mirror src/theme.js. -->
    <color name="primary">#2C3D5B</color>
    <color name="accent">#FFC94D</color>
</resources>
