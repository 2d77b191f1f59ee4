import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EntryRow } from '@/components/nutrition/EntryRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Text } from '@/components/ui/Text';
import { useSheets } from '@/context/sheets';
import { toLocalDate } from '@/domain/dates';
import { QUICK_WATER_AMOUNTS_ML } from '@/domain/water';
import { useWaterActions, useWaterEntries, useWaterProgress } from '@/hooks/nutrition/useWater';
import { useProfile } from '@/hooks/settings/useProfile';
import { useFormatter } from '@/hooks/useFormatter';

import { QuickWaterButton } from './QuickWaterButton';
import { WaterEntrySheet } from './WaterEntrySheet';

export function WaterCard({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatVolume, formatTime } = useFormatter();
  const { unitVolume } = useProfile();
  const { openSheet } = useSheets();
  const { deleteWater } = useWaterActions();
  const entries = useWaterEntries(date);
  const total = useWaterProgress(date).value;
  return (
    <Card padding="rows">
      <CardHeader title={t('metrics.names.water')}>
        <Text variant="detail" color="muted">
          {`${formatNumber(total, 1)} ${unitVolume}`}
        </Text>
      </CardHeader>
      <View className="flex-row gap-2 pb-3">
        {QUICK_WATER_AMOUNTS_ML[unitVolume].map((amountMl) => (
          <QuickWaterButton
            key={amountMl}
            date={date}
            amountMl={amountMl}
            shape="medium"
            className="flex-1"
          />
        ))}
        <Button
          label={t('water.other')}
          accessibilityLabel={t('water.otherLabel')}
          variant="water"
          shape="medium"
          className="flex-1"
          onPress={() => openSheet(<WaterEntrySheet date={date} />)}
        />
      </View>
      {entries.map((entry) => (
        <EntryRow
          key={entry.id}
          title={formatVolume(entry.amountMl)}
          value={toLocalDate(entry.createdAt) === date ? formatTime(entry.createdAt) : undefined}
          valueColor="muted"
          origin={entry.origin}
          onPress={() => openSheet(<WaterEntrySheet date={date} entry={entry} />)}
          onDelete={() => deleteWater(entry)}
        />
      ))}
    </Card>
  );
}
