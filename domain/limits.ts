/** Technical limits that apply on every plan. */
export const MAX_LOT_COUNT = 5000;
export const MAX_TEAM_COUNT = 500;
export const MAX_NAME_LENGTH = 80;
export const MAX_AMOUNT = 1e12;
export const MAX_IMPORT_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_INCREMENT_TIER_COUNT = 10;
export const MIN_TIMER_SEC = 10;
export const MAX_TIMER_SEC = 3600;
export const JOIN_CODE_LENGTH = 8;
