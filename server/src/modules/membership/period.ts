/** Returns the UTC month as YYYY-MM. */
export function getPeriodKey(now: Date): string {
  return now.toISOString().slice(0, 7);
}

export function getNextPeriodStart(now: Date): Date {
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1));
}
