import { LIMITS } from '@jianglin/contract';
import type { LegalText } from './types';

export const PRIVACY_EN: LegalText = {
  summary:
    'We collect only what it takes to book or do a job. Other users are never given your mobile number, and no worker but the one you choose sees your street address. The app has no advertising or analytics, and it collects nothing and asks for no permission until you agree.',
  sections: [
    {
      heading: 'What we collect, and why',
      paragraphs: [
        'Account: your mobile number, to sign you in and relay calls; your name and photo, to show to the other party; and your language and notification settings. To limit abuse of sign-in codes, we also keep keyed hashes of your number and IP address.',
        'Customers: the description, photos, address, coordinates, time and budget of each request, and your saved addresses, to match workers and get them to your door.',
        'Workers: your real name, ID photo and certificates, to verify you; and your trades, base, radius and bio, to match and present you. An ID photo is sensitive personal information, so we ask for separate consent. Without it you cannot take jobs, but you can still be a customer.',
        'Activity: quotes, orders and their changes, chats, reviews, reports, flags, blocks, and a push token and platform for notifications. Prices of completed orders are pooled into a price guide that identifies nobody.',
      ],
    },
    {
      heading: 'Phone permissions',
      paragraphs: [
        'Location is read only while you fill in an address or your base, and never in the background. You can pick a district by hand instead.',
        'The camera and album are used only when you add a photo. Photos are re-encoded, which removes metadata such as where they were taken. You can withdraw these permissions in your system settings.',
      ],
    },
    {
      heading: 'What other users see',
      paragraphs: [
        "Before you choose, matching workers see your request's description, photos, time, budget, district and rough distance, but not its street address or coordinates. Keep private details out of the description and photos.",
        "The worker you choose gets the full address until the order closes. Calls go through our relay, and we never give either party the other's number. In a chat, each can see whether the other has read a message.",
        "Other users see a worker's display name (by default a short form of the real name), photo, trades, bio, rating, job statistics, and the kinds and expiry dates of checked certificates. A review shows its author's display name. Photos of IDs and certificates are never shown to other users.",
      ],
    },
    {
      heading: 'What our staff see',
      paragraphs: [
        "To verify workers and settle problems, our staff can see workers' identity details, requests and orders, and can search by order or mobile number. They can read an order's chat only once that order has been disputed or reported.",
        'Every decision that they make, and every view of an ID or certificate photo, is recorded.',
      ],
    },
    {
      heading: 'Providers who work for us',
      paragraphs: [
        "Our SMS provider receives your number and sign-in code. The call relay receives both parties' numbers. Where push is in use, its provider receives your push token, the notification's title and trade, and the ids of its records, but no chat content. Hosting and storage providers keep our data and photos.",
        "When a map is shown, your phone's map service (Apple or Google) learns the area on it. We do not sell personal information, and give it to nobody else unless the law requires it.",
      ],
    },
    {
      heading: 'How long we keep it',
      paragraphs: [
        `Records of sign-in codes are kept for ${LIMITS.signInCodeRetentionHours} hours, those that prevent double submissions for ${LIMITS.idempotencyKeyRetentionHours} hours, and notifications for ${LIMITS.notificationRetentionDays} days. A sign-in ends ${LIMITS.sessionLifetimeDays} days after its last use. A photo that was never used, or was replaced, is deleted after ${LIMITS.unusedPhotoRetentionDays} days. The rest is kept until you delete your account, except as the next section says.`,
        'Drafts, photos and offline copies on a phone are cleared when you sign out or delete your account on that phone.',
      ],
    },
    {
      heading: 'When you delete your account',
      paragraphs: [
        'We erase your number, names, bio, addresses and coordinates, every photo that you uploaded, your certificates, the content of your chat messages, your quote notes, the descriptions of requests that never became orders, and your notifications, blocks and push tokens. Open requests are cancelled and quotes withdrawn.',
        "We keep orders (with their description, district, prices and stated reasons), quote amounts, reviews and replies, the text of reports and flags, and our staff's decisions. They are also the other party's record, and your name on them becomes “Former user”.",
        'If you were suspended as a worker, we keep the reason and a keyed hash of your number, not the number itself. Its only use is to keep the suspension in place if you join again.',
      ],
    },
    {
      heading: 'Your rights',
      paragraphs: [
        'In Profile you can see and correct your details, export your data, change your notifications, or withdraw consent by deleting your account. Any active order has to end first.',
        'Jianglin is not for people under 18. The company named in Profile › About Jianglin is responsible for your information. For a question or complaint, call the hotline.',
      ],
    },
  ],
};
