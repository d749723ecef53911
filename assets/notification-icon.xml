<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of icon.svg. Android draws only a notification icon's alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="704"
  android:viewportHeight="704">
  <group android:translateX="-160" android:translateY="-160">
    <path
      android:pathData="M727,512L807,512M664,664L721,721M512,727L512,807M360,664L303,721M297,512L217,512M360,360L303,303M512,297L512,217M664,360L721,303"
      android:strokeColor="#FFFFFFFF"
      android:strokeLineCap="round"
      android:strokeWidth="52" />
    <path
      android:fillColor="#FFFFFFFF"
      android:fillType="evenOdd"
      android:pathData="M362,512A150,150 0 1 0 662,512A150,150 0 1 0 362,512ZM512,412Q524,500 612,512Q524,524 512,612Q500,524 412,512Q500,500 512,412Z" />
  </group>
</vector>
