import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const PAGE_COLOUR = '#f6efdf';
const ICON_DIRECTORY = './assets';

const config: ExpoConfig = {
  name: 'Volette',
  slug: 'volette',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  backgroundColor: PAGE_COLOUR,
  icon: `${ICON_DIRECTORY}/icon.png`,
  ios: {
    bundleIdentifier: 'fr.volette.app',
    supportsTablet: true,
    infoPlist: { CFBundleDevelopmentRegion: 'fr' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'fr.volette.app',
    adaptiveIcon: {
      foregroundImage: `${ICON_DIRECTORY}/adaptiveForeground.png`,
      backgroundImage: `${ICON_DIRECTORY}/adaptiveBackground.png`,
      monochromeImage: `${ICON_DIRECTORY}/monochrome.png`,
    },
    allowBackup: false,
    // The system's back animation would leave the app before BackHandler can intercept it.
    predictiveBackGestureEnabled: false,
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    [
      'expo-audio',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    'expo-asset',
    'expo-font',
    'expo-sqlite',
    [
      'expo-splash-screen',
      { backgroundColor: PAGE_COLOUR, image: `${ICON_DIRECTORY}/splash.png`, imageWidth: 180 },
    ],
    './plugins/withAndroidBackupExclusion',
    './plugins/withIosBackupExclusion',
  ],
};

export default config;
