import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppearance } from '@/context/appearance';
import { useServices } from '@/context/services';
import { createSearchMatcher } from '@/domain/search';

import { useProfile } from './useProfile';

const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP', 'CHF'];

export interface CurrencyOption {
  code: string;
  name: string;
}

/** The currencies that match `query`: the current, the region's and common ones first, then by name. */
export function useCurrencyOptions(query: string): CurrencyOption[] {
  const { t } = useTranslation();
  const { localeTag } = useAppearance();
  const { currency } = useProfile();
  const regionCurrency = useServices().getLocale().currencyCode ?? currency;

  const options = useMemo(() => {
    const namesByCode: Record<string, string> = t('currencies', { returnObjects: true });
    const { compare } = new Intl.Collator(localeTag);
    const sortedCodes = Object.entries(namesByCode)
      .sort(([, firstName], [, secondName]) => compare(firstName, secondName))
      .map(([code]) => code);
    const codes = new Set([currency, regionCurrency, ...COMMON_CURRENCIES, ...sortedCodes]);
    return [...codes].map((code) => ({ code, name: namesByCode[code] ?? code }));
  }, [t, localeTag, currency, regionCurrency]);

  const matchesQuery = createSearchMatcher(query);
  return options.filter(({ code, name }) => matchesQuery(`${code} ${name}`));
}
