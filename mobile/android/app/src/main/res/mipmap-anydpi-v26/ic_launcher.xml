<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/accent" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <!-- A themed icon takes only the outline, and the mark's shapes don't touch. -->
    <monochrome android:drawable="@mipmap/ic_launcher_foreground" />
</adaptive-icon>
