import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '@/services/ports';
import { deviceFileStore, getUserFile } from './fileStore';

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareJsonFile(fileName, json) {
    await deviceFileStore.writeText(fileName, json);
    await shareAsync(getUserFile(fileName).uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  },
};
