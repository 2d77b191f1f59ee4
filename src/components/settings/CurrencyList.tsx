import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useIsOnboardingComplete } from '@/hooks/onboarding/useOnboarding';
import { useCurrencyOptions } from '@/hooks/settings/useCurrencyOptions';
import { useProfile } from '@/hooks/settings/useProfile';

interface Props {
  query: string;
  onSelect: (currency: string) => void;
}

export function CurrencyList({ query, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { currency } = useProfile();
  const options = useCurrencyOptions(query);
  const canHaveAmounts = useIsOnboardingComplete();
  return (
    <CardList
      data={options}
      keyExtractor={(option) => option.code}
      initialNumToRender={15}
      keyboardDismissMode="on-drag"
      contentContainerClassName="grow px-4 pb-6"
      ListHeaderComponent={
        canHaveAmounts ? (
          <View className="pb-3">
            <Notice message={t('settings.currencyNote')} />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          size="screen"
          icon="search"
          color="muted"
          title={t('settings.currencyNoResults')}
          message={t('settings.currencyNoResultsMessage')}
        />
      }
      renderRow={({ code, name }) => (
        <ListRow
          title={name}
          titleColor={code === currency ? 'accent' : 'text'}
          value={code}
          valueColor="muted"
          trailing={code === currency && <Icon name="checkmark" color="accent" />}
          onPress={() => onSelect(code)}
        />
      )}
    />
  );
}
