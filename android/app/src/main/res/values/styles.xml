<resources>
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Also the launch screen's background. Android 12 and later draw the icon over it. -->
        <item name="android:windowBackground">@color/background</item>
        <item name="android:navigationBarColor">@color/background</item>
        <item name="android:statusBarColor">@color/background</item>
        <!-- Colors the text cursor, the selection handles and the time picker. -->
        <item name="colorAccent">@color/brand_pink</item>
    </style>
</resources>
