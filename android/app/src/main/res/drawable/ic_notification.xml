<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group
        android:scaleX="1"
        android:scaleY="1"
        android:translateX="1.5"
        android:translateY="5.4">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M7.2,4.5a3.8,3.8 0 1 0 7.6,0a3.8,3.8 0 1 0 -7.6,0" />
        <path
            android:pathData="M7,14L15,23L4,34"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M20.2,4.5a3.8,3.8 0 1 0 7.6,0a3.8,3.8 0 1 0 -7.6,0" />
        <path
            android:pathData="M20,14L28,23L17,34"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M33.2,4.5a3.8,3.8 0 1 0 7.6,0a3.8,3.8 0 1 0 -7.6,0" />
        <path
            android:pathData="M33,14L41,23L30,34"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
    </group>
</vector>
