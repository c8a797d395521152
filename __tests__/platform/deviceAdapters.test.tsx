import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { getDistanceKm } from '@jianglin/contract';
import { render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { openURL } from 'expo-linking';
import { Location } from 'expo-location/next';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { createDevicePorts } from '@/services/device/createDevicePorts';
import { DeviceMapView } from '@/services/device/DeviceMapView';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { apiUrl: 'http://127.0.0.1', hasAndroidMapsKey: false } },
}));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-location/next', () => ({
  Location: { requestForegroundPermissions: jest.fn(), getPosition: jest.fn() },
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const { camera, dialer, files, locator, MapView, secrets, sharing } = createDevicePorts();

/** `result` needs only the fields that the adapter reads. */
function setResult(mockedFunction: unknown, result: unknown) {
  (mockedFunction as jest.Mock).mockReturnValue(result);
}

async function createCacheFile(fileName: string) {
  const file = new File(Paths.cache, fileName);
  await file.write(fileName);
  return file;
}

describe('files', () => {
  test('a second write replaces the first', async () => {
    await files.writeText('draft.json', 'first');
    await files.writeText('draft.json', 'second');

    expect(await files.readText('draft.json')).toBe('second');
  });

  describe('after a write that stopped between deleting the old file and moving the new one', () => {
    beforeEach(async () => {
      await files.writeText('draft.json', 'first');
      jest.spyOn(File.prototype, 'move').mockImplementationOnce(async (target) => {
        target.delete();
        throw new Error('Killed');
      });
      await expect(files.writeText('draft.json', 'second')).rejects.toThrow('Killed');
    });

    test('the new text is read', async () => {
      expect(await files.readText('draft.json')).toBe('second');
    });

    test('the file can be deleted', async () => {
      await files.deleteFile('draft.json');

      expect(await files.readText('draft.json')).toBeNull();
    });
  });

  test('deleting all files also empties the image cache', async () => {
    await files.writeText('draft.json', 'text');
    await files.deleteAllFiles();

    expect(await files.readText('draft.json')).toBeNull();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  test('deleting all files keeps the names that match', async () => {
    await files.writeText('draft.json', 'draft');
    await files.writeText('cache.json', 'cache');
    await files.deleteAllFiles(/draft/);

    expect(await files.readText('draft.json')).toBe('draft');
    expect(await files.readText('cache.json')).toBeNull();
  });

  test("a photo becomes a JPEG file part of React Native's FormData", async () => {
    const form = new NativeFormData();
    await files.appendPhoto(form, 'file', 'photo.jpg');

    expect(form.getParts()).toMatchObject([
      {
        uri: await files.getPhotoUri('photo.jpg'),
        headers: {
          'content-disposition': 'form-data; name="file"; filename="photo.jpg"',
          'content-type': 'image/jpeg',
        },
      },
    ]);
  });
});

describe('secrets', () => {
  beforeEach(() => secrets.writeSecret('session-token', 'token'));

  test('a written secret can be read', async () => {
    expect(await secrets.readSecret('session-token')).toBe('token');
  });

  test('a deleted secret reads as null', async () => {
    await secrets.deleteSecret('session-token');

    expect(await secrets.readSecret('session-token')).toBeNull();
  });

  test('a secret is not restored to another device', () => {
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'token', {
      keychainAccessible: 'this device only',
    });
  });
});

describe('sharing', () => {
  test('text goes to the share sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await sharing.shareText('Job record');

    expect(Share.share).toHaveBeenCalledWith({ message: 'Job record' });
  });

  test('JSON goes to the share sheet as a file', async () => {
    await sharing.shareJsonFile('export.json', '{"name":"匠邻"}');
    const [[uri, options]] = jest.mocked(shareAsync).mock.calls;

    expect(await new File(uri).text()).toBe('{"name":"匠邻"}');
    expect(options).toMatchObject({ mimeType: 'application/json' });
  });
});

describe('camera', () => {
  beforeEach(() => {
    const image = { release() {}, saveAsync: () => createCacheFile('compressed') };
    setResult(ImageManipulator.manipulate, { release() {}, renderAsync: () => image });
  });

  test('does not open without permission', async () => {
    setResult(ImagePicker.requestCameraPermissionsAsync, { granted: false });

    expect(await camera.takePhoto()).toBe('denied');
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('keeps the compressed photo in place of the original', async () => {
    const original = await createCacheFile('original');
    setResult(ImagePicker.requestCameraPermissionsAsync, { granted: true });
    setResult(ImagePicker.launchCameraAsync, { assets: [original] });
    const [fileName] = await camera.takePhoto();

    expect(await files.readText(fileName)).toBe('compressed');
    expect(original.exists).toBe(false);
  });

  test('one unreadable file does not drop the rest of a selection', async () => {
    const assets = [await createCacheFile('damaged'), await createCacheFile('original')];
    setResult(ImagePicker.launchImageLibraryAsync, { assets });
    jest.mocked(ImageManipulator.manipulate).mockImplementationOnce(() => {
      throw new Error('Could not decode the image');
    });

    expect(await camera.pickPhotos(6)).toEqual([null, expect.stringMatching(/\.jpg$/)]);
  });

  test("never deletes the user's original", async () => {
    const deleteFile = jest.spyOn(File.prototype, 'delete');
    setResult(ImagePicker.launchImageLibraryAsync, { assets: [{ uri: 'content://media/1' }] });
    await camera.pickPhotos(1);

    expect(deleteFile).not.toHaveBeenCalled();
  });

  test('counts a refused storage permission as denied', async () => {
    const error = Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    setResult(ImagePicker.requestCameraPermissionsAsync, { granted: true });
    jest.mocked(ImagePicker.launchCameraAsync).mockRejectedValueOnce(error);

    expect(await camera.takePhoto()).toBe('denied');
  });

  test('recovers the pending result', async () => {
    setResult(ImagePicker.getPendingResultAsync, { assets: [await createCacheFile('original')] });

    expect(await camera.recoverPhotos()).toHaveLength(1);
  });
});

describe('locator', () => {
  const coordinates = { latitude: 30.27, longitude: 120.13 };

  test('reports a denied permission', async () => {
    setResult(Location.requestForegroundPermissions, { granted: false });

    expect(await locator.getPosition()).toEqual({ status: 'denied' });
  });

  test('returns a fix found within 8 seconds', async () => {
    setResult(Location.requestForegroundPermissions, { granted: true });
    setResult(Location.getPosition, { coordinates, timestamp: Date.now() });

    expect(await locator.getPosition()).toMatchObject({ coordinates: { lat: 30.27, lng: 120.13 } });
    expect(Location.getPosition).toHaveBeenCalledWith(expect.objectContaining({ timeout: 8 }));
  });

  test('does not use a last known position that is an hour old', async () => {
    setResult(Location.requestForegroundPermissions, { granted: true });
    setResult(Location.getPosition, { coordinates, timestamp: Date.now() - 3_600_000 });

    expect(await locator.getPosition()).toEqual({ status: 'unavailable' });
  });
});

test('the dialer sends the extension after a pause', async () => {
  await dialer.dialNumber('400-000 0001', '1234');

  expect(openURL).toHaveBeenCalledWith('tel:4000000001,1234');
});

test('without a maps key only iOS has a map', () => {
  expect(MapView !== undefined).toBe(Platform.OS === 'ios');
});

test('the map is centred on the GCJ-02 position', async () => {
  const coordinates = { lat: 30.27, lng: 120.13 };
  await render(<DeviceMapView coordinates={coordinates} label="Address" />);
  const { latitude, longitude } = screen.getByLabelText('Address').props.region;

  expect(getDistanceKm(coordinates, { lat: latitude, lng: longitude })).toBeCloseTo(0.5, 1);
});
