import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QuickExpenseButton } from '@/components/finance/QuickExpenseButton';
import { QuickWaterButton } from '@/components/nutrition/water/QuickWaterButton';
import { QUICK_WATER_AMOUNTS_ML } from '@/domain/water';
import { useProfile } from '@/hooks/settings/useProfile';

export function QuickAddRow({ date }: { date: string }): ReactElement {
  const [glassMl] = QUICK_WATER_AMOUNTS_ML[useProfile().unitVolume];
  return (
    <View className="flex-row flex-wrap gap-2">
      <QuickWaterButton
        date={date}
        amountMl={glassMl}
        icon="water"
        shape="capsule"
        className="grow"
      />
      <QuickExpenseButton date={date} />
    </View>
  );
}
