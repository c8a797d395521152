/** The time at which every Jest test starts: 10:00 on 1 March in China. */
export const NOW = '2027-03-01T02:00:00.000Z';

export function createSampleId(serialNumber: number) {
  return `00000000-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`;
}

/** The default ids of the sample records, which refer to each other. */
export const IDS = {
  customer: createSampleId(9001),
  worker: createSampleId(9002),
  operator: createSampleId(9003),
  group: createSampleId(9004),
  trade: createSampleId(9005),
  catchAllTrade: createSampleId(9006),
  inactiveTrade: createSampleId(9007),
  request: createSampleId(9008),
  response: createSampleId(9009),
  order: createSampleId(9010),
  change: createSampleId(9011),
  review: createSampleId(9012),
  report: createSampleId(9013),
  flag: createSampleId(9014),
  message: createSampleId(9015),
  notification: createSampleId(9016),
  certificate: createSampleId(9017),
  address: createSampleId(9018),
};

export const PHOTO_URL = `/uploads/${createSampleId(9019)}`;
