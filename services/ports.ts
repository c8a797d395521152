import type { Coordinates, PushMessage } from '@jianglin/contract';
import type { ComponentType } from 'react';
import type { ApiClient } from './api/client';
import type { AppSocket } from './api/socket';

export const LOCATION_TIMEOUT_MS = 8000;
export const PHOTO_MAX_EDGE_PIXELS = 1600;
export const PHOTO_JPEG_QUALITY = 0.75;

export interface SecretStore {
  readSecret: (key: string) => Promise<string | null>;
  writeSecret: (key: string, value: string) => Promise<void>;
  deleteSecret: (key: string) => Promise<void>;
}

/** The signed-in user's files. They go by name, because iOS moves the directory on each update. */
export interface FileStore {
  readText: (fileName: string) => Promise<string | null>;
  writeText: (fileName: string, text: string) => Promise<void>;
  deleteFile: (fileName: string) => Promise<void>;
  /** Keeps only the names that match `keptNames`. Also empties the cache of downloaded photos. */
  deleteAllFiles: (keptNames?: RegExp) => Promise<void>;
  getPhotoUri: (fileName: string) => Promise<string>;
  appendPhoto: (form: FormData, fieldName: string, fileName: string) => Promise<void>;
}

/** The file names of new photos, with null for one that could not be read. Empty on cancel. */
export type PickedPhotos = (string | null)[];

/** Each method stores compressed JPEGs in the FileStore. */
export interface Camera {
  takePhoto: () => Promise<PickedPhotos | 'denied'>;
  pickPhotos: (maxCount: number) => Promise<PickedPhotos>;
  /** Returns the result that arrived after Android had killed the app behind the camera. */
  recoverPhotos: () => Promise<PickedPhotos>;
}

export type PositionResult =
  { status: 'found'; coordinates: Coordinates } | { status: 'denied' | 'unavailable' };

export interface Locator {
  /** Asks for permission, then waits up to LOCATION_TIMEOUT_MS for a fix. Never rejects. */
  getPosition: () => Promise<PositionResult>;
}

export interface MapViewProps {
  coordinates: Coordinates;
  label: string;
}

export interface Dialer {
  /** Rejects on a device that cannot make calls. */
  dialNumber: (phoneNumber: string, extension?: string) => Promise<void>;
}

export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
}

export interface PushChannel {
  /** `token` identifies this sign-in on this device. */
  register: (token: string) => Promise<void>;
  unregister: () => Promise<void>;
  /** Returns the function that removes `handler`. */
  onMessage: (handler: (message: PushMessage) => void) => () => void;
}

/** What an entry point supplies to `createApp`. */
export interface Ports {
  apiUrl: string;
  secrets: SecretStore;
  files: FileStore;
  camera: Camera;
  locator: Locator;
  dialer: Dialer;
  sharing: Sharing;
  openSystemSettings: () => Promise<void>;
  /** Fills its parent. Absent where the device has no map. */
  MapView?: ComponentType<MapViewProps>;
  /** Called once per session. */
  createPushChannel?: (api: ApiClient, socket: AppSocket) => PushChannel;
}
