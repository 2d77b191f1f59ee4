import type { ReactElement } from 'react';
import { View } from 'react-native';

import { openMetric } from '@/components/metrics/openMetric';
import { Card } from '@/components/ui/Card';

import { CalorieRing } from './CalorieRing';
import { ProteinBar } from './ProteinBar';
import { WaterGauge } from './WaterGauge';

export function DayOverviewCard({ date }: { date: string }): ReactElement {
  return (
    <Card className="grow justify-between gap-2">
      <View className="flex-row gap-2">
        <View className="flex-1 items-center">
          <CalorieRing date={date} onPress={() => openMetric('calories', date)} />
        </View>
        <WaterGauge date={date} onPress={() => openMetric('water', date)} />
      </View>
      <ProteinBar date={date} onPress={() => openMetric('protein', date)} />
    </Card>
  );
}
