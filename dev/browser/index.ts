import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import './phoneStyles.css';
import { browserCamera } from './camera';
import { DrawnMapView } from './DrawnMapView';
import { createLocalPushChannel } from './localPushChannel';
import { browserLocator } from './locator';
import { browserFileStore, browserSecretStore } from './storage';
import { browserDialer, browserSharing, showSystemNotice } from './systemApps';

registerRootComponent(
  createApp({
    apiUrl: process.env.EXPO_PUBLIC_API_URL || window.location.origin,
    secrets: browserSecretStore,
    files: browserFileStore,
    camera: browserCamera,
    locator: browserLocator,
    dialer: browserDialer,
    sharing: browserSharing,
    openSystemSettings: async () =>
      showSystemNotice('Settings', "Change the permission in the browser's site settings."),
    MapView: DrawnMapView,
    createPushChannel: createLocalPushChannel,
  }),
);
