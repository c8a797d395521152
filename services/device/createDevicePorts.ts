import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { Ports } from '@/services/ports';
import { deviceCamera } from './camera';
import { DeviceMapView } from './DeviceMapView';
import { deviceDialer } from './dialer';
import { deviceFileStore } from './fileStore';
import { deviceLocator } from './locator';
import { deviceSecretStore } from './secretStore';
import { deviceSharing } from './sharing';

/** `app.config.ts` has validated these at build time. */
const buildSettingsSchema = z.object({
  apiUrl: z.string(),
  hasAndroidMapsKey: z.boolean(),
});

export function createDevicePorts(): Ports {
  const { apiUrl, hasAndroidMapsKey } = buildSettingsSchema.parse(Constants.expoConfig?.extra);
  return {
    apiUrl,
    secrets: deviceSecretStore,
    files: deviceFileStore,
    camera: deviceCamera,
    locator: deviceLocator,
    dialer: deviceDialer,
    sharing: deviceSharing,
    openSystemSettings: openSettings,
    // Google Maps crashes without a key.
    MapView: Platform.OS === 'ios' || hasAndroidMapsKey ? DeviceMapView : undefined,
  };
}
