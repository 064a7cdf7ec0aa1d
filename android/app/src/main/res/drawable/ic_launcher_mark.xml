<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M32,50V58M40.5,39V69M49,45V63"
        android:strokeColor="#EF4444"
        android:strokeWidth="5"
        android:strokeLineCap="round" />
    <path
        android:pathData="M59,43H76M59,54H76M59,65H69"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="5"
        android:strokeLineCap="round" />
</vector>
