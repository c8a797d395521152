import { z } from 'zod';
import { useUserFile, type UserFile } from './useUserFile';

const cityCodeSchema = z.string();

/** The code of the city in which the user last chose a district. */
export function useLastCity(): UserFile<string> {
  return useUserFile('last-city.json', cityCodeSchema);
}
