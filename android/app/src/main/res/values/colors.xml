<!-- These values come from src/ui/shared/theme/colors.ts. -->
<resources>
    <color name="logo_background">#047857</color>
    <color name="background">#F9FAFB</color>
    <color name="primary">#047857</color>
</resources>
