// Unlike the main entry, this one works on Android phones without Google Play services.
import { Location } from 'expo-location/next';
import { LOCATION_TIMEOUT_MS, type Locator, type PositionResult } from '@/services/ports';

const MAX_FIX_AGE_MS = 120_000;

async function findPosition(): Promise<PositionResult> {
  const { granted } = await Location.requestForegroundPermissions();
  if (!granted) return { status: 'denied' };
  const position = await Location.getPosition({
    timeout: LOCATION_TIMEOUT_MS / 1000,
    maxCachedAge: 60,
  });
  // After a timeout the library returns the last known position, however old it is.
  if (!position || Date.now() - position.timestamp > MAX_FIX_AGE_MS) {
    return { status: 'unavailable' };
  }
  const { latitude, longitude } = position.coordinates;
  return { status: 'found', coordinates: { lat: latitude, lng: longitude } };
}

export const deviceLocator: Locator = {
  // iOS rejects while location services are off.
  getPosition: () => findPosition().catch(() => ({ status: 'unavailable' })),
};
