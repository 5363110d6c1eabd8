<resources>
    <color name="background">#F5F3EC</color>
    <color name="primary">#1E5B3A</color>
    <color name="logo_green">#1E5B3A</color>
    <color name="logo_cream">#F5F3EC</color>
    <color name="logo_gold">#E3A72F</color>
</resources>
