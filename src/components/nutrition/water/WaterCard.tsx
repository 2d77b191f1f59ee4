import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { Text } from '@/components/ui/Text';
import { useSheets } from '@/context/sheets';
import { QUICK_WATER_AMOUNTS_ML } from '@/domain/water';
import { useWaterActions, useWaterEntries, useWaterTotalMl } from '@/hooks/nutrition/useWater';
import { useProfile } from '@/hooks/settings/useProfile';
import { useFormatter } from '@/hooks/useFormatter';

import { QuickWaterButton } from './QuickWaterButton';
import { WaterEntrySheet } from './WaterEntrySheet';

export function WaterCard({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatVolume, formatTime } = useFormatter();
  const { unitVolume } = useProfile();
  const { openSheet } = useSheets();
  const { deleteWater } = useWaterActions();
  const entries = useWaterEntries(date);
  const totalMl = useWaterTotalMl(date);
  return (
    <Card padding="rows">
      <CardHeader title={t('metrics.names.water')}>
        <Text variant="detail" color="muted">
          {formatVolume(totalMl)}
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
        <View key={entry.id}>
          <Divider />
          <SwipeableRow onDelete={() => deleteWater(entry)}>
            <ListRow
              title={formatVolume(entry.amountMl)}
              value={formatTime(entry.createdAt)}
              valueColor="muted"
              trailing={
                entry.origin === 'watch' && <Icon name="watch-outline" size={16} color="muted" />
              }
              onPress={() => openSheet(<WaterEntrySheet date={date} entry={entry} />)}
            />
          </SwipeableRow>
        </View>
      ))}
    </Card>
  );
}
