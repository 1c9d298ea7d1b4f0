import { existsSync } from 'node:fs';
import { Color } from './theme.js';

const APPLICATION_ID = 'app.pushrod.mobile';

// Firebase comes from CocoaPods: with Swift Package Manager, Crashlytics' build phase looks for
// GoogleService-Info.plist in ios/, which is not where prebuild copies it.
const FIREBASE_PLUGINS = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

const findFile = (path) => (existsSync(new URL(path, import.meta.url)) ? path : undefined);

const androidFirebaseFile = findFile('./google-services.json');
const iosFirebaseFile = findFile('./GoogleService-Info.plist');

export const hasFirebase = { android: Boolean(androidFirebaseFile), ios: Boolean(iosFirebaseFile) };

export default {
  name: 'Pushrod',
  slug: 'pushrod',
  description: 'Remote control, thermostat events and timers for Wi-Fi motor and actuator units',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: Color.background,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    googleServicesFile: iosFirebaseFile,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: Color.background,
    },
    googleServicesFile: androidFirebaseFile,
  },
  web: {
    bundler: 'metro',
    output: 'single',
    favicon: './assets/favicon.png',
    themeColor: Color.background,
  },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: Color.background },
    ],
    ...(androidFirebaseFile || iosFirebaseFile ? FIREBASE_PLUGINS : []),
  ],
  extra: { apiUrl: process.env.API_URL, hasFirebase },
};
