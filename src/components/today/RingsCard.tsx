import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CalorieRing } from '@/components/nutrition/overview/CalorieRing';
import { Card } from '@/components/ui/Card';

import { ProteinRing } from './ProteinRing';
import { StepsRing } from './StepsRing';
import { WaterRing } from './WaterRing';

export function RingsCard({ date }: { date: string }): ReactElement {
  return (
    <Card padding="none" className="flex-row items-center gap-4 py-4 pl-4 pr-2">
      <CalorieRing date={date} onPress={() => router.navigate('/nutrition')} />
      <View className="flex-1 gap-3">
        <ProteinRing date={date} />
        <WaterRing date={date} />
        <StepsRing date={date} />
      </View>
    </Card>
  );
}
