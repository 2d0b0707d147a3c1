<resources>
    <color name="background">#0F172A</color>
    <color name="primary">#34D399</color>
</resources>
