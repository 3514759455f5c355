<resources>
    <string-array name="android_wear_capabilities" translatable="false">
        <item>startklar_phone</item>
    </string-array>
</resources>
