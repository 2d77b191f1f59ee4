import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';

const LINKS = [
  { screen: 'transactions', icon: 'search' },
  { screen: 'recurring', icon: 'repeat' },
  { screen: 'categories', icon: 'pricetags' },
] as const;

export function FinanceLinksCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card padding="rows">
      <DividedList>
        {LINKS.map(({ screen, icon }) => (
          <ListRow
            key={screen}
            leading={<IconBadge icon={icon} />}
            title={t(`finance.${screen}.title`)}
            subtitle={t(`finance.${screen}.description`)}
            hasChevron
            onPress={() => router.navigate(`/finance/${screen}`)}
          />
        ))}
      </DividedList>
    </Card>
  );
}
