import type { trades as zh } from '../zh/trades';

export const trades: typeof zh = {
  search: 'Search services',
  searchPlaceholder: 'Leak, lock, wiring…',
  noMatch: 'No service matches that. Pick the closest group and describe the job.',
  serviceCount_one: '{{count}} service',
  serviceCount_other: '{{count}} services',
  selectedCount: '{{selectedCount}} selected',
  doneWithCount: 'Done ({{selectedCount}}/{{maxCount}})',
  priceGuide: {
    range: 'Usually {{low}}–{{high}} in this city',
    singlePrice: 'Usually {{low}} in this city',
    basis: 'From {{orderCount}} completed orders',
  },
};
