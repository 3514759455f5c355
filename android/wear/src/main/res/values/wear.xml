<resources>
    <string-array name="android_wear_capabilities" translatable="false">
        <item>startklar_watch</item>
    </string-array>
</resources>
