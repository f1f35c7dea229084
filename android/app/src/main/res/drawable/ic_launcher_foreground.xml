<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M54,27C42.4,27 33,36.2 33,47.6C33,61 46,73.5 51.9,80.1C53,81.3 55,81.3 56.1,80.1C62,73.5 75,61 75,47.6C75,36.2 65.6,27 54,27ZM54,35.5L66,46.5L63,46.5L63,57.5L56.8,57.5L56.8,50L51.2,50L51.2,57.5L45,57.5L45,46.5L42,46.5Z" />
    </group>
</vector>
