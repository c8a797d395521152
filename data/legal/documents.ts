import { PRIVACY_EN } from './privacyEn';
import { PRIVACY_ZH } from './privacyZh';
import { TERMS_EN } from './termsEn';
import { TERMS_ZH } from './termsZh';

/**
 * The privacy policy describes these modules of server/src, and must change with them:
 * accounts/deletion, accounts/dataExport, scheduler/retention, uploads/attachments,
 * workers/suspensions, photos/photoAccess, chat/threads and orders/relay.
 */
export const LEGAL_DOCUMENTS = {
  terms: { updatedOn: '2027-01-08', zh: TERMS_ZH, en: TERMS_EN },
  privacy: { updatedOn: '2027-01-08', zh: PRIVACY_ZH, en: PRIVACY_EN },
};
