import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation/goBack';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { CurrencyList } from '@/components/settings/CurrencyList';
import { SearchField } from '@/components/ui/SearchField';
import { useUpdateProfile } from '@/hooks/settings/useProfile';

export default function CurrencyScreen(): ReactElement {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const [query, setQuery] = useState('');

  function selectCurrency(currency: string): void {
    if (updateProfile({ currency })) goBack();
  }

  return (
    <Screen header={<ScreenHeader title={t('settings.currency')} />} isScrollable={false}>
      <SearchField
        accessibilityLabel={t('settings.currencySearch')}
        value={query}
        onChange={setQuery}
        className="mx-4 mb-3 mt-1"
      />
      <CurrencyList query={query} onSelect={selectCurrency} />
    </Screen>
  );
}
