export interface Range {
  min: number;
  max: number;
}

/** Text lengths are in grapheme clusters, counted after trimming. */
export const LIMITS = {
  descriptionLength: { min: 10, max: 500 },
  addressLineLength: { min: 1, max: 200 },
  displayNameLength: { min: 1, max: 30 },
  realNameLength: { min: 2, max: 50 },
  tradeNameLength: { min: 1, max: 40 },
  reasonLength: { min: 1, max: 500 },
  replyLength: { min: 1, max: 300 },
  noteLength: { min: 0, max: 300 },
  bioLength: { min: 0, max: 300 },
  commentLength: { min: 0, max: 300 },
  addressLabelLength: { min: 0, max: 20 },
  chatTextLength: { min: 0, max: 2000 },

  amountCny: { min: 1, max: 100_000 },
  radiusKm: { min: 5, max: 50 },
  rating: { min: 1, max: 5 },
  arrivalMinutes: { min: 1, max: 4320 },
  warrantyDays: { min: 0, max: 3650 },
  workerTradeCount: { min: 1, max: 10 },

  photoCount: 6,
  openRequestCount: 5,
  savedAddressCount: 20,
  serviceAreaChangesPerDay: 10,
  uploadsPerDay: 200,
  flagsPerDay: 20,
  chatMessagesPerMinute: 60,

  signInCodeLength: 6,
  doorCodeLength: 4,
  doorCodeAttemptCount: 5,

  requestLifetimeHours: 72,
  urgentHelpAfterMinutes: 10,
  keptQuoteMinJobCount: 5,

  signInCodeRetentionHours: 24,
  idempotencyKeyRetentionHours: 24,
  notificationRetentionDays: 30,
  unusedPhotoRetentionDays: 7,
  /** Counted from the session's last use. */
  sessionLifetimeDays: 90,

  jsonBodyBytes: 64 * 1024,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 50_000_000,
  pageSize: 20,
} as const;
