// Expo compiles only this file; the hook lets it import other TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { colors } from './lib/theme';
import { version } from './package.json';

const applicationId = process.env.APP_ID ?? 'com.jianglin.app';
const androidMapsKey = process.env.ANDROID_MAPS_API_KEY;

const IOS_STRINGS = {
  zh: {
    CFBundleDisplayName: '匠邻',
    NSCameraUsageDescription: '用于拍摄现场情况、头像、证件和证书照片。',
    NSPhotoLibraryUsageDescription: '用于从相册选择现场情况、头像、证件和证书照片。',
    NSLocationWhenInUseUsageDescription: '用于确定上门地址或常驻位置，以便匹配附近的师傅和活儿。',
  },
  en: {
    CFBundleDisplayName: 'Jianglin',
    NSCameraUsageDescription: 'Take photos of the work, your portrait, ID and certificates.',
    NSPhotoLibraryUsageDescription:
      'Choose photos of the work, your portrait, ID and certificates.',
    NSLocationWhenInUseUsageDescription:
      'Locate your address or base, to match you with workers and jobs nearby.',
  },
};

/** The part that needs no server address. */
export const baseConfig: ExpoConfig = {
  name: 'Jianglin',
  slug: 'jianglin',
  scheme: 'jianglin',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: {
    'zh-Hans': { ios: IOS_STRINGS.zh, android: { app_name: IOS_STRINGS.zh.CFBundleDisplayName } },
    en: { ios: IOS_STRINGS.en, android: { app_name: IOS_STRINGS.en.CFBundleDisplayName } },
  },
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.sage,
    },
    permissions: ['android.permission.CAMERA'],
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker requires it for the camera before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: colors.sage },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: IOS_STRINGS.zh.NSCameraUsageDescription,
        photosPermission: IOS_STRINGS.zh.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: IOS_STRINGS.zh.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['zh-Hans', 'en'] }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
  ],
};

/** Stops the build, since an app without a usable address could only crash at launch. */
function readApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!/^https?:\/\/[^\s/?#]+\/?$/.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's origin, such as https://api.example.com; got "${apiUrl}"`,
    );
  }
  return new URL(apiUrl).origin;
}

export default function createConfig(): ExpoConfig {
  return {
    ...baseConfig,
    extra: { apiUrl: readApiUrl(), hasAndroidMapsKey: Boolean(androidMapsKey) },
  };
}
