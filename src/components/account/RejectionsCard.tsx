import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { DividedList } from '@/components/ui/DividedList';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { Text } from '@/components/ui/Text';
import { useSheets } from '@/context/sheets';
import { useQueueCounts, useRejections } from '@/hooks/account/useSync';
import { useFormatter } from '@/hooks/useFormatter';

const MAX_ROW_COUNT = 10;

function RejectionSheet({ title, reason }: { title: string; reason: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title}>
      <Text color="muted">{t('account.rejections.explanation')}</Text>
      <Notice icon="code-slash" message={reason} />
    </Sheet>
  );
}

export function RejectionsCard(): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { openSheet } = useSheets();
  const rejections = useRejections(MAX_ROW_COUNT);
  const hiddenCount = useQueueCounts().rejectedCount - MAX_ROW_COUNT;
  if (rejections.length === 0) return null;

  return (
    <Card padding="rows">
      <CardHeader title={t('account.rejections.title')} subtitle={t('account.rejections.hint')} />
      <DividedList>
        {rejections.map(({ tableName, rowId, label, date, reason }) => {
          const title = [t(`account.tables.${tableName}`), label].filter(Boolean).join(' · ');
          return (
            <ListRow
              key={`${tableName}/${rowId}`}
              title={title}
              subtitle={date && formatRelativeDate(date, 'medium')}
              hasChevron
              onPress={() => openSheet(<RejectionSheet title={title} reason={reason} />)}
            />
          );
        })}
        {hiddenCount > 0 && (
          <Text variant="detail" color="muted" className="py-3">
            {t('account.rejections.more', { rowCount: hiddenCount })}
          </Text>
        )}
      </DividedList>
    </Card>
  );
}
