import type { support as zh } from '../zh/support';

export const support: typeof zh = {
  title: 'Help',
  hotline: {
    title: 'Customer service hotline',
    hint: 'Calling about an order? Have its number ready.',
  },
  emergency: 'For a fire, a gas leak or an injury, get to safety and call 119 or 120 first.',
  search: 'Search questions',
  questions: 'Common questions',
  noMatch: { title: 'No question matches', message: 'Try other words, or call the hotline.' },
  about: {
    title: 'About Jianglin',
    tagline: 'The craftsman next door',
    version: 'Version {{version}}',
    company: 'Operated by',
    icpFiling: 'ICP filing number',
  },
  legal: { terms: 'Terms of Service', privacy: 'Privacy Policy', updatedOn: 'Updated {{date}}' },
};
