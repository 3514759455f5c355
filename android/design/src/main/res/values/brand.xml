<resources>
    <string name="app_name" translatable="false">Startklar</string>

    <!-- The colours of src/app/palettes.ts that are the same in light and dark. -->
    <color name="brand">#4D51BE</color>
    <color name="relaxed">#7FD999</color>
    <color name="tight">#FFB94E</color>
    <color name="hurry">#FF897D</color>
    <color name="on_level">#1B1B20</color>
</resources>
