<resources>
    <color name="page">#FAF4E8</color>
    <color name="accent">#B0452A</color>
</resources>
