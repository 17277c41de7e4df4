<resources>
    <color name="brand">#1E40AF</color>
    <color name="accent">#1E40AF</color>
    <color name="page">#F1F5F9</color>
</resources>
