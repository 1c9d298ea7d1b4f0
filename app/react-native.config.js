import { hasFirebase } from './app.config.js';

// Crashlytics' native code fails the iOS build without a Firebase file, so a platform links
// Firebase only when it has one. `null` turns autolinking off.
const platforms = { android: hasFirebase.android ? {} : null, ios: hasFirebase.ios ? {} : null };

export default {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
