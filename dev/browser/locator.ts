import { LOCATION_TIMEOUT_MS, type Locator } from '@/services/ports';

export const browserLocator: Locator = {
  getPosition: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'found',
            coordinates: { lat: coords.latitude, lng: coords.longitude },
          }),
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: LOCATION_TIMEOUT_MS },
      );
    }),
};
