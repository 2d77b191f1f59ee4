import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateBar } from '@/components/navigation/DateBar';
import { TabScreen } from '@/components/navigation/TabScreen';
import { WaterCard } from '@/components/nutrition/water/WaterCard';
import { useSelectedDate } from '@/context/selectedDate';

export default function NutritionScreen(): ReactElement {
  const { t } = useTranslation();
  const { selectedDate } = useSelectedDate();
  return (
    <TabScreen title={t('tabs.nutrition')}>
      <DateBar />
      <WaterCard date={selectedDate} />
    </TabScreen>
  );
}
