import { openURL } from 'expo-linking';
import type { Dialer } from '@/services/ports';

export const deviceDialer: Dialer = {
  async dialNumber(phoneNumber, extension) {
    const digits = phoneNumber.replace(/[^\d+]/g, '');
    // A comma makes the dialer pause once the call connects, then send the rest as tones.
    await openURL(extension ? `tel:${digits},${extension}` : `tel:${digits}`);
  },
};
