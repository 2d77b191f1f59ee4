import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EraseDataRow } from '@/components/account/EraseDataRow';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';

export function DataCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card padding="rows">
      <DividedList>
        <ListRow
          leading={<IconBadge icon="lock-closed" color="calories" />}
          title={t('settings.notes')}
          subtitle={t('settings.notesDetail')}
          hasChevron
          onPress={() => router.navigate('/notes')}
        />
        <ListRow
          leading={<IconBadge icon="share" color="water" />}
          title={t('settings.export')}
          subtitle={t('settings.exportDetail')}
          hasChevron
          onPress={() => router.navigate('/export')}
        />
        <EraseDataRow />
      </DividedList>
    </Card>
  );
}
