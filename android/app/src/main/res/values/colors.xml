<resources>
    <!-- The same values as in src/config/theme.ts. -->
    <color name="background">#131313</color>
    <color name="brand_orange">#FF6B35</color>
    <color name="brand_pink">#FF6B9D</color>
</resources>
