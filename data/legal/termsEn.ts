import { LIMITS } from '@jianglin/contract';
import { AUTO_COMPLETION_HOURS } from '@/data/autoCompletion';
import type { LegalText } from './types';

export const TERMS_EN: LegalText = {
  summary:
    'Jianglin helps customers and workers find each other, and records what they agree. The worker does the job and the customer pays them directly. No money passes through Jianglin.',
  sections: [
    {
      heading: 'Who this is between',
      paragraphs: [
        'These terms are between you and the company that operates Jianglin. Its name and filing number are in Profile › About Jianglin.',
        'Workers are independent, and are not our employees. When a customer chooses a quote, the agreement for the job is between that customer and that worker.',
      ],
    },
    {
      heading: 'Your account',
      paragraphs: [
        'You must be 18 or older and sign in with your own mainland China mobile number. Never share a sign-in code. One account can be both a customer and a worker.',
        'You can delete your account in Profile whenever you have no active order. Deletion cannot be undone.',
      ],
    },
    {
      heading: 'Posting a request',
      paragraphs: [
        `Describe the job truthfully. You can have ${LIMITS.openRequestCount} open requests at a time. A request expires after ${LIMITS.requestLifetimeHours} hours if you have not chosen a worker, and you can republish it.`,
        'Once a request has had a quote you can cancel it, but not edit it. We cannot promise that every request gets a quote.',
      ],
    },
    {
      heading: 'Taking jobs',
      paragraphs: [
        'A worker sees and quotes on jobs only after our staff have checked their real name and ID photo. “Verified” means that those details were checked. It is not a guarantee of the work.',
        'As a worker, you must attend in person, keep to your quote and the agreed time, honour any warranty in your quote, and hold every certificate that the law requires for the job.',
      ],
    },
    {
      heading: 'Price and payment',
      paragraphs: [
        'The chosen quote is the price of the order. The price or time changes only when one party proposes it in the order and the other accepts. Silence is not acceptance, and an unanswered proposal lapses when the work is marked completed.',
        'Jianglin only records the agreed price. It takes no payments and makes no refunds.',
      ],
    },
    {
      heading: 'Cancelling, confirming and disputes',
      paragraphs: [
        'Either party can cancel, with a reason, until the work starts. After that, report any problem from the order.',
        `When the worker marks the work completed, the customer confirms it or raises a dispute. After ${AUTO_COMPLETION_HOURS} hours with neither, the order completes automatically. A dispute stops this; a report does not.`,
        'For a disputed or reported order, our staff read its history, photos and chat, and may complete or cancel it. Their decision does not affect your right to complain to an authority, seek arbitration or go to court.',
      ],
    },
    {
      heading: 'Reviews and conduct',
      paragraphs: [
        'A completed order can be reviewed once, and the worker can reply once. Reviews are never deleted. Our staff can mask abusive text, and doing so is recorded.',
        "Do not post anything false, unlawful or harmful to others' rights, impersonate or harass anyone, or use an address for anything but its order.",
        'We can suspend a worker who breaks these terms, giving the reason. Suspension withdraws their active quotes, and deleting the account and joining again does not lift it.',
      ],
    },
    {
      heading: 'Law and contact',
      paragraphs: [
        "The law of the People's Republic of China applies. Nothing here limits your legal rights as a consumer. For any question, call the hotline.",
      ],
    },
  ],
};
