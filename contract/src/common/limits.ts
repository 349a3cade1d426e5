export const CLIENT_TIMEOUT_MS = 15_000;
/** Below `CLIENT_TIMEOUT_MS`, so that the phone receives the 503. */
export const SERVER_TIMEOUT_MS = 12_000;

export const MAX_JSON_BODY_BYTES = 32 * 1024;
export const MAX_PHOTO_BYTES = 5 * 1024 ** 2;
export const MAX_PHOTO_PIXELS = 64_000_000;
/** Longest edge of a stored photo: small print on an A4 page stays legible. */
export const MAX_PHOTO_EDGE_PIXELS = 2400;
export const MAX_IDENTIFIER_LENGTH = 100;
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_ATTACHMENT_COUNT = 5;
export const PAGE_SIZE = 50;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_RESEND_SECONDS = 60;
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5;
export const SESSION_LIFETIME_DAYS = 30;
export const DORMANT_ACCOUNT_DAYS = 90;

/** Windows are fixed and aligned to midnight in Beijing. */
export const RATE_LIMITS = {
  codesPerPhone: {maxCount: 10, windowMinutes: 24 * 60},
  // Thousands of subscribers share one carrier address.
  codesPerAddress: {maxCount: 1000, windowMinutes: 60},
  identityClaimsPerAccount: {maxCount: 20, windowMinutes: 24 * 60},
  failedRegistryChecksPerPerson: {maxCount: 10, windowMinutes: 24 * 60},
  uploadsPerAccount: {maxCount: 60, windowMinutes: 24 * 60},
  deskSignInsPerUsername: {maxCount: 10, windowMinutes: 15},
  deskSignInsPerAddress: {maxCount: 300, windowMinutes: 15},
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;
