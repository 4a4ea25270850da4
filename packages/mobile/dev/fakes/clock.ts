// Keeps the preview at the development server's time, which /dev/time can move.

/** Shifts `Date.now`, and with it moment, by the server's current offset. */
export async function applyServerClockOffset(): Promise<void> {
  const response = await fetch('/api/dev/clock', { signal: AbortSignal.timeout(2_000) });
  const { offsetSeconds }: { offsetSeconds: number } = await response.json();
  const getSystemTime = Date.now;
  Date.now = () => getSystemTime() + Math.round(offsetSeconds * 1_000);
}
