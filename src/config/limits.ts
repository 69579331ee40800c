export const FREE_SCAN_COUNT = 1;
export const FREE_MATCHES_PER_SECTION = 3;
export const FREE_PROGRAM_DAY_COUNT = 3;
export const FREE_DAILY_COACH_MESSAGES = 3;
export const PRO_DAILY_COACH_MESSAGES = 50;
/** The server's fair-use cap. The app only states it. */
export const PRO_DAILY_SCANS = 20;
export const ENTITLEMENT_CACHE_DAYS = 7;

export const REQUEST_TIMEOUT_MS = 20_000;
export const BORDERLINE_CONFIDENCE = 0.5;
export const MAX_COACH_MESSAGE_LENGTH = 1000;
