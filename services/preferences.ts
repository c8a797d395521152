import { LANGUAGES } from '@jianglin/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  /** Null follows the device. */
  chosenLanguage: z.enum(LANGUAGES).nullable().default(null),
  isLargeText: z.boolean().default(false),
  hasConsented: z.boolean().default(false),
});

/** Settings of the device, which outlive a sign-out. */
export type Preferences = z.output<typeof preferencesSchema>;

export async function readPreferences(): Promise<Preferences> {
  try {
    return preferencesSchema.parse(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'));
  } catch {
    // Unreadable preferences must not keep the app on its splash screen.
    return preferencesSchema.parse({});
  }
}

export function writePreferences(preferences: Preferences): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
}
