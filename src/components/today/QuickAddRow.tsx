import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QuickExpenseButton } from '@/components/finance/QuickExpenseButton';
import { QuickWaterButton } from '@/components/nutrition/water/QuickWaterButton';
import { Button } from '@/components/ui/Button';
import { QUICK_WATER_AMOUNTS_ML } from '@/domain/water';
import { useProfile } from '@/hooks/settings/useProfile';

export function QuickAddRow({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const [smallestAmountMl] = QUICK_WATER_AMOUNTS_ML[useProfile().unitVolume];
  return (
    <View className="flex-row flex-wrap gap-2">
      <QuickWaterButton
        date={date}
        amountMl={smallestAmountMl}
        icon="water"
        shape="capsule"
        className="grow"
      />
      <Button
        label={t('today.food')}
        accessibilityLabel={t('today.addFood')}
        icon="restaurant"
        variant="tinted"
        shape="capsule"
        className="grow"
        onPress={() => router.navigate('/add-food')}
      />
      <QuickExpenseButton date={date} />
    </View>
  );
}
