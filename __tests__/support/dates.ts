/** A Friday. */
export const TODAY = '2027-01-22';
/** In the tests' zone, Europe/Berlin. */
export const DEFAULT_NOW = `${TODAY}T14:00:00`;
export const ALL_DATES = { startDate: '1900-01-01', endDate: '2999-12-31' };

export function createInterval(start: string, end: string) {
  return { start: Date.parse(start), end: Date.parse(end) };
}
