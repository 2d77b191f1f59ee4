import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { DividedList } from '@/components/ui/DividedList';
import { Text } from '@/components/ui/Text';
import { useQueueCounts, useRejections } from '@/hooks/account/useSync';
import { useFormatter } from '@/hooks/useFormatter';

const MAX_ROW_COUNT = 10;

export function RejectionsCard(): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const rejections = useRejections(MAX_ROW_COUNT);
  const hiddenCount = useQueueCounts().rejectedCount - MAX_ROW_COUNT;
  if (rejections.length === 0) return null;

  return (
    <Card padding="rows">
      <CardHeader title={t('account.rejections.title')} subtitle={t('account.rejections.hint')} />
      <DividedList>
        {rejections.map(({ tableName, rowId, label, date, reason }) => (
          <View key={`${tableName}/${rowId}`} accessible className="py-2.5">
            <View className="flex-row items-baseline gap-3">
              <Text numberOfLines={2} className="flex-1">
                {[t(`account.tables.${tableName}`), label].filter(Boolean).join(' · ')}
              </Text>
              {date !== undefined && (
                <Text variant="detail" color="muted">
                  {formatRelativeDate(date, 'short')}
                </Text>
              )}
            </View>
            <Text variant="detail" color="muted" numberOfLines={3}>
              {t('account.rejections.reason', { reason })}
            </Text>
          </View>
        ))}
        {hiddenCount > 0 && (
          <Text variant="detail" color="muted" className="py-3">
            {t('account.rejections.more', { rowCount: hiddenCount })}
          </Text>
        )}
      </DividedList>
    </Card>
  );
}
