/** Returns `dates` without `date` if it is present, otherwise with it, in ascending order. */
export function toggleDate(dates: readonly string[], date: string): string[] {
  return dates.includes(date) ? dates.filter(other => other !== date) : [...dates, date].sort();
}
