import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StepsRing } from '@/components/health/StepsRing';
import { Card } from '@/components/ui/Card';

import { WaterRing } from './WaterRing';

export function RingsCard({ date }: { date: string }): ReactElement {
  return (
    <Card className="flex-row items-center gap-4">
      <View className="flex-1 gap-3">
        <WaterRing date={date} />
        <StepsRing date={date} />
      </View>
    </Card>
  );
}
