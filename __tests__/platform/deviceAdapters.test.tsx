import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { getDistanceKm } from '@jianglin/contract';
import { render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { openURL } from 'expo-linking';
import { Location } from 'expo-location/next';
import { Platform } from 'react-native';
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
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const { camera, dialer, files, locator, MapView } = createDevicePorts();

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

  test('deleting all files also empties the image cache', async () => {
    await files.writeText('draft.json', 'text');
    await files.deleteAllFiles();

    expect(await files.readText('draft.json')).toBeNull();
    expect(Image.clearDiskCache).toHaveBeenCalled();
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
