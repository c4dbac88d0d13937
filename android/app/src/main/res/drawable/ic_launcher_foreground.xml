<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.05"
        android:scaleY="1.05"
        android:translateX="31"
        android:translateY="34.5">
        <path
            android:fillColor="#0C8F92"
            android:pathData="M7.2,4.5a3.8,3.8 0 1 0 7.6,0a3.8,3.8 0 1 0 -7.6,0" />
        <path
            android:pathData="M7,14L15,23L4,34"
            android:strokeColor="#0C8F92"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="#005A62"
            android:pathData="M20.2,4.5a3.8,3.8 0 1 0 7.6,0a3.8,3.8 0 1 0 -7.6,0" />
        <path
            android:pathData="M20,14L28,23L17,34"
            android:strokeColor="#005A62"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="#04222B"
            android:pathData="M33.2,4.5a3.8,3.8 0 1 0 7.6,0a3.8,3.8 0 1 0 -7.6,0" />
        <path
            android:pathData="M33,14L41,23L30,34"
            android:strokeColor="#04222B"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
    </group>
</vector>
