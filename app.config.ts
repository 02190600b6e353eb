import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.farwatch.mobile';
// Expo loads this file alone, so it cannot import src/theme. A test keeps these in step with it.
const BRAND_COLOR = '#2563EB';
const LIGHT_BACKGROUND_COLOR = '#FAF8F5';
const DARK_BACKGROUND_COLOR = '#10141B';

function readApiUrl(isRelease: boolean): string | undefined {
  const apiUrl = process.env.API_URL?.replace(/\/+$/, '');
  if (isRelease && !(apiUrl?.startsWith('https://') && URL.canParse(apiUrl))) {
    throw new Error(`API_URL must be an https address in a release build, received ${apiUrl}`);
  }
  return apiUrl;
}

export default function createConfig(): ExpoConfig {
  // Expo sets this when it bundles for release, also when Gradle or Xcode calls it.
  const isRelease = process.env.NODE_ENV === 'production';
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

  return {
    name: 'Farwatch',
    slug: 'farwatch',
    scheme: 'farwatch',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: '1',
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Plain HTTP reaches only the local network, for a development server.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: APP_ID,
      versionCode: 1,
      // The cache holds itineraries and the last city, which must not reach a cloud backup.
      allowBackup: false,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 112,
          backgroundColor: LIGHT_BACKGROUND_COLOR,
          dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Farwatch uses your location to show the risk where you are and alert you to incidents nearby.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-notifications',
        {
          icon: './assets/notification-icon.png',
          color: BRAND_COLOR,
          defaultChannel: 'alerts-medium',
          mode: isRelease ? 'production' : 'development',
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey }],
    ],
    extra: { apiUrl: readApiUrl(isRelease), hasAndroidMapKey: Boolean(androidGoogleMapsApiKey) },
  };
}
