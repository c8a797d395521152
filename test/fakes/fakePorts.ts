import { jest } from '@jest/globals';
import type { PushMessage } from '@jianglin/contract';
import type {
  Camera,
  Dialer,
  FileStore,
  Locator,
  Ports,
  PushChannel,
  SecretStore,
  Sharing,
} from '@/services/ports';
import { SAMPLE_ADDRESS } from './records';

function createFakeSecretStore(values: Map<string, string>): SecretStore {
  return {
    readSecret: async (key) => values.get(key) ?? null,
    writeSecret: async (key, value) => void values.set(key, value),
    deleteSecret: async (key) => void values.delete(key),
  };
}

function createFakeFileStore(contents: Map<string, string>): FileStore {
  return {
    readText: async (fileName) => contents.get(fileName) ?? null,
    writeText: async (fileName, text) => void contents.set(fileName, text),
    deleteFile: async (fileName) => void contents.delete(fileName),
    async deleteAllFiles(keptNames) {
      for (const fileName of contents.keys()) {
        if (!keptNames?.test(fileName)) contents.delete(fileName);
      }
    },
    getPhotoUri: async (fileName) => `file:///${fileName}`,
    appendPhoto: async (form, fieldName, fileName) => form.append(fieldName, fileName),
  };
}

function createFakePushChannel() {
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    register: jest.fn<PushChannel['register']>(async () => {}),
    unregister: jest.fn<PushChannel['unregister']>(async () => {}),
    onMessage(handler: (message: PushMessage) => void) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    deliverMessage: (message: PushMessage) => handlers.forEach((handler) => handler(message)),
  };
}

/** In-memory stores, and a Jest mock for each device function. */
export function createFakePorts() {
  const storedSecrets = new Map<string, string>();
  const storedFiles = new Map<string, string>();
  const pushChannel = createFakePushChannel();
  let photoCount = 0;

  async function createPhoto() {
    photoCount += 1;
    storedFiles.set(`photo-${photoCount}.jpg`, 'JPEG');
    return [`photo-${photoCount}.jpg`];
  }

  const ports = {
    apiUrl: 'http://127.0.0.1',
    secrets: createFakeSecretStore(storedSecrets),
    files: createFakeFileStore(storedFiles),
    camera: {
      takePhoto: jest.fn<Camera['takePhoto']>(createPhoto),
      pickPhotos: jest.fn<Camera['pickPhotos']>(createPhoto),
      recoverPhotos: jest.fn<Camera['recoverPhotos']>(async () => []),
    },
    locator: {
      getPosition: jest.fn<Locator['getPosition']>(async () => ({
        status: 'found',
        coordinates: { lat: SAMPLE_ADDRESS.lat, lng: SAMPLE_ADDRESS.lng },
      })),
    },
    dialer: { dialNumber: jest.fn<Dialer['dialNumber']>(async () => {}) },
    sharing: {
      shareText: jest.fn<Sharing['shareText']>(async () => {}),
      shareJsonFile: jest.fn<Sharing['shareJsonFile']>(async () => {}),
    },
    openSystemSettings: jest.fn(async () => {}),
    createPushChannel: () => pushChannel,
  } satisfies Ports;
  return { ...ports, pushChannel, storedSecrets, storedFiles };
}
