import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';

export function AboutCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card padding="rows">
      <DividedList>
        <ListRow
          leading={<IconBadge icon="shield-checkmark" />}
          title={t('privacy.title')}
          hasChevron
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow
          leading={<IconBadge icon="library" />}
          title={t('settings.credits')}
          hasChevron
          onPress={() => router.navigate('/credits')}
        />
        <ListRow
          leading={<IconBadge icon="information-circle" />}
          title={t('settings.version')}
          value={Constants.expoConfig?.version}
          valueColor="muted"
        />
      </DividedList>
    </Card>
  );
}
