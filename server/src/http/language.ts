import { type Language, LANGUAGES } from '@jianglin/contract';
import Negotiator from 'negotiator';

/** Chinese unless the Accept-Language value prefers English. */
export function negotiateLanguage(acceptLanguage: string | undefined): Language {
  const negotiator = new Negotiator({ headers: { 'accept-language': acceptLanguage } });
  return negotiator.language([...LANGUAGES]) === 'en' ? 'en' : 'zh';
}
