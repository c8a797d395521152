import { type District, findDistrict } from '@jianglin/contract';

/** For a code that has passed validation. */
export function getDistrict(code: string): District {
  const district = findDistrict(code);
  if (!district) throw new Error(`Unknown district code ${code}`);
  return district;
}
