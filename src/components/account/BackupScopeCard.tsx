import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';

export function BackupScopeCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card padding="rows">
      <DividedList>
        <ListRow
          leading={<IconBadge icon="sync" color="water" />}
          title={t('account.scope.syncedTitle')}
          subtitle={t('account.scope.syncedMessage')}
        />
        <ListRow
          leading={<IconBadge icon="lock-closed" color="protein" />}
          title={t('account.scope.localTitle')}
          subtitle={t('account.scope.localMessage')}
        />
      </DividedList>
    </Card>
  );
}
