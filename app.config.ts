import type { ExpoConfig } from 'expo/config';
import englishLocale from './locales/en.json';

const APPLICATION_ID = 'app.gachacollectiontracker';
const DISPLAY_FONT_PATH =
  './node_modules/@expo-google-fonts/m-plus-rounded-1c/700Bold/MPLUSRounded1c_700Bold.ttf';

const config: ExpoConfig = {
  // The label under the home-screen icon, where the full name would be truncated.
  name: 'Gacha Tracker',
  slug: 'gacha-collection-tracker',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', ja: './locales/ja.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // The app never requests the photo library, but the App Store requires its purpose string
    // because the picker links that API.
    infoPlist: { ...englishLocale.ios },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#FFE9D6',
    },
    // Declared by the template and by libraries. The release manifest also removes INTERNET.
    blockedPermissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#FBF6EF',
        dark: { backgroundColor: '#1E1A18' },
      },
    ],
    [
      'expo-font',
      {
        ios: { fonts: [DISPLAY_FONT_PATH] },
        android: {
          fonts: [
            {
              fontFamily: 'RoundedMplus1c-Bold',
              fontDefinitions: [{ path: DISPLAY_FONT_PATH, weight: 400 }],
            },
          ],
        },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    ['react-native-permissions', { iosPermissions: ['Camera'] }],
    './plugins/with-android-data-policy.ts',
  ],
};

export default config;
