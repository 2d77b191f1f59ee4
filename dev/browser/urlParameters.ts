function consumeUrlParameter(name: string): string | null {
  const url = new URL(location.href);
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  history.replaceState(null, '', url);
  return value;
}

/** Loading this module removes them from the address, so that a reload keeps the data. */
export const URL_PARAMETERS = {
  scenario: consumeUrlParameter('scenario'),
  // A "+" in a UTC offset arrives as a space.
  now: Date.parse(consumeUrlParameter('now')?.replace(' ', '+') ?? ''),
  apiUrl: consumeUrlParameter('api'),
  dayCount: Number(consumeUrlParameter('days')) || undefined,
  seed: Number(consumeUrlParameter('seed')) || undefined,
};
