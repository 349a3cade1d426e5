<resources>
    <color name="page">#0B1320</color>
    <color name="accent">#93C5FD</color>
</resources>
