import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppearance } from '@/context/appearance';
import { useToday } from '@/context/selectedDate';
import { createDateFormatter, type DateFormatter } from '@/domain/format/dates';
import { createNumberFormatter, type NumberFormatter } from '@/domain/format/numbers';

import { useProfile } from './settings/useProfile';

export type Formatter = NumberFormatter & DateFormatter;

/** Formats for the app's language, the phone's region and the profile's units and currency. */
export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const { localeTag } = useAppearance();
  const today = useToday();
  const profile = useProfile();
  return useMemo(
    () => ({
      ...createNumberFormatter(localeTag, profile),
      ...createDateFormatter(localeTag, today, t),
    }),
    [localeTag, profile, today, t],
  );
}
