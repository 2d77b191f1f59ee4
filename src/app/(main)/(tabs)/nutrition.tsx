import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openMetric } from '@/components/metrics/openMetric';
import { DateBar } from '@/components/navigation/DateBar';
import { TabScreen } from '@/components/navigation/TabScreen';
import { MealCard } from '@/components/nutrition/meals/MealCard';
import { OverviewPager } from '@/components/nutrition/overview/OverviewPager';
import { WaterCard } from '@/components/nutrition/water/WaterCard';
import { IconButton } from '@/components/ui/IconButton';
import { useSelectedDate } from '@/context/selectedDate';
import { MEALS } from '@/domain/nutrition';

export default function NutritionScreen(): ReactElement {
  const { t } = useTranslation();
  const { selectedDate } = useSelectedDate();
  return (
    <TabScreen
      title={t('tabs.nutrition')}
      actions={
        <>
          <IconButton
            icon="stats-chart-outline"
            variant="circle"
            accessibilityLabel={t('nutrition.openHistory')}
            onPress={() => openMetric('calories', selectedDate, '30d')}
          />
          <IconButton
            icon="barcode-outline"
            variant="circle"
            accessibilityLabel={t('scanner.title')}
            onPress={() => router.navigate('/scanner')}
          />
        </>
      }
    >
      <DateBar />
      <OverviewPager date={selectedDate} />
      {MEALS.map((meal) => (
        <MealCard key={meal} date={selectedDate} meal={meal} />
      ))}
      <WaterCard date={selectedDate} />
    </TabScreen>
  );
}
