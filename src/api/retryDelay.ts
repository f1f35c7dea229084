/** Returns one to two times `minDelaySeconds`, so that refused clients do not return together. */
export function getJitteredDelayMs(minDelaySeconds: number): number {
  return minDelaySeconds * 1000 * (1 + Math.random());
}
