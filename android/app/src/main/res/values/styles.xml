<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="colorAccent">@color/primary</item>
    </style>

    <style name="SplashTheme" parent="Theme.SplashScreen">
        <item name="postSplashScreenTheme">@style/AppTheme</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash_mark</item>
        <item name="windowSplashScreenBackground">@color/background</item>
    </style>

    <style name="RingingTheme" parent="android:Theme.Material.Light.NoActionBar">
        <item name="android:windowBackground">@color/ringing_background</item>
    </style>

    <style name="RingingText" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:fontFamily">@font/figtree_bold</item>
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:gravity">center</item>
        <item name="android:textColor">@color/on_level</item>
        <item name="android:textSize">18sp</item>
    </style>

    <style name="RingingButton" parent="RingingText">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_marginTop">12dp</item>
        <item name="android:background">@drawable/ringing_button</item>
        <item name="android:minHeight">64dp</item>
        <item name="android:paddingHorizontal">24dp</item>
        <item name="android:stateListAnimator">@null</item>
        <item name="android:textAllCaps">false</item>
        <item name="android:textColor">@android:color/white</item>
    </style>
</resources>
