export const FIX_INTERVAL_MS = 1_000;
export const FIX_TIMEOUT_MS = 20_000;
