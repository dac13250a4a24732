import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.gachacollectiontracker';
const DISPLAY_FONT_PATH =
  './node_modules/@expo-google-fonts/m-plus-rounded-1c/700Bold/MPLUSRounded1c_700Bold.ttf';

const config: ExpoConfig = {
  name: 'Gacha Collection Tracker',
  slug: 'gacha-collection-tracker',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { NSCameraUsageDescription: 'The camera photographs the toys that you pull.' },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#FFE9D6' },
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
  ],
};

export default config;
