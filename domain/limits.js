const MIB = 1024 * 1024;

export const MAX_PUSH_CHANGES = 1000;
export const MAX_PUSH_BYTES = 8 * MIB;
export const MAX_FILE_BYTES = 25 * MIB;
export const DAYS_UNTIL_PURGE = 30;
export const MAX_KEPT_COPIES = 10;
export const MAX_WAITS = 20;

/** How long the server holds a wait. Many proxies end a silent request after 30 s. */
export const WAIT_MS = 25_000;
