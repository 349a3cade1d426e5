<resources>
    <color name="page">#F5F6FA</color>
    <color name="accent">#2563EB</color>
    <color name="logo_background">#152D5E</color>
    <color name="logo_road">#FFFFFF</color>
    <color name="logo_dashes">#2563EB</color>
</resources>
