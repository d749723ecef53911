import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'in.chamak.app';
const PAGE_COLOR = '#FDFBF5';
const ACCENT_COLOR = '#FFD500';

const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
const mapsApiKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY;

const plugins: ExpoConfig['plugins'] = [
  './plugins/withNotificationIcon',
  'expo-background-task',
  'expo-font',
  '@react-native-community/datetimepicker',
  ['expo-localization', { supportedLocales: ['en', 'hi'] }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    { image: './assets/splash.png', imageWidth: 160, backgroundColor: PAGE_COLOR },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: 'Chamak uses the camera to photograph panels and your ID document.',
      photosPermission: 'Chamak lets you attach photos that you have already taken.',
      microphonePermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: 'Chamak saves where your site is, so the technician finds it.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-build-properties',
    { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
  ],
  ['react-native-maps', { androidGoogleMapsApiKey: mapsApiKey }],
];

if (iosClientId) {
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
}

const config: ExpoConfig = {
  name: 'Chamak',
  slug: 'chamak',
  scheme: 'chamak',
  version: '0.1.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    // The template and the libraries declare these for features that Chamak does not use.
    // WRITE_EXTERNAL_STORAGE stays, because the camera needs it before Android 10.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT_COLOR },
  },
  plugins,
};

export default config;
