import { findDistrict, type Language, type LocalizedText } from '@jianglin/contract';

const NEW_WORKER_LABEL: LocalizedText = { zh: '新师傅', en: 'New' };
const APPROXIMATE_PREFIX: LocalizedText = { zh: '约 ', en: 'About ' };

export function formatMoney(amountCny: number): string {
  const digits = String(Math.abs(amountCny)).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${amountCny < 0 ? '-' : ''}¥${digits}`;
}

/** Distances are measured to a coarse grid, so nothing finer than 0.1 km is shown. */
export function formatDistance(
  distanceKm: number,
  isApproximate: boolean,
  language: Language,
): string {
  const roundedKm = Math.max(0.1, Math.round(distanceKm * 10) / 10);
  const distance = { zh: `${roundedKm} 公里`, en: `${roundedKm} km` }[language];
  return isApproximate ? APPROXIMATE_PREFIX[language] + distance : distance;
}

export interface Rated {
  ratingAvg: number;
  ratingCount: number;
}

export function formatRating({ ratingAvg, ratingCount }: Rated, language: Language): string {
  return ratingCount === 0 ? NEW_WORKER_LABEL[language] : ratingAvg.toFixed(1);
}

export interface Named {
  name: string;
  nameEn: string;
}

export function formatName({ name, nameEn }: Named, language: Language): string {
  return language === 'en' ? nameEn : name;
}

/** Includes the city, because district names repeat. An unknown code is returned as it is. */
export function formatDistrict(code: string, language: Language): string {
  const district = findDistrict(code);
  if (!district) return code;
  if (district.cityName === district.name) return formatName(district, language);
  return language === 'en'
    ? `${district.nameEn}, ${district.cityNameEn}`
    : `${district.cityName}${district.name}`;
}

/** Turns +8613800138000 into 138 0013 8000. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+86(\d{3})(\d{4})(\d{4})$/, '$1\u00a0$2\u00a0$3');
}
