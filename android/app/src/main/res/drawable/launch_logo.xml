<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="115dp"
    android:height="95dp"
    android:viewportWidth="46"
    android:viewportHeight="38">
    <group
        android:scaleX="1"
        android:scaleY="1"
        android:translateX="0"
        android:translateY="0">
        <path
            android:fillColor="#00707A"
            android:pathData="M7.2,4.5a3.8,3.8 0 1 0 7.6,0a3.8,3.8 0 1 0 -7.6,0" />
        <path
            android:pathData="M7,14L15,23L4,34"
            android:strokeColor="#00707A"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="#14AAA8"
            android:pathData="M20.2,4.5a3.8,3.8 0 1 0 7.6,0a3.8,3.8 0 1 0 -7.6,0" />
        <path
            android:pathData="M20,14L28,23L17,34"
            android:strokeColor="#14AAA8"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="#40E0D0"
            android:pathData="M33.2,4.5a3.8,3.8 0 1 0 7.6,0a3.8,3.8 0 1 0 -7.6,0" />
        <path
            android:pathData="M33,14L41,23L30,34"
            android:strokeColor="#40E0D0"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
    </group>
</vector>
