const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60000;

/** Returns a delay from 1 to 60 s that doubles with `failureCount` (from 1), with jitter. */
export function calculateBackoffMs(failureCount) {
  const upperBoundMs = Math.min(
    MIN_BACKOFF_MS * 2 ** failureCount,
    MAX_BACKOFF_MS,
  );
  return (upperBoundMs * (1 + Math.random())) / 2;
}
