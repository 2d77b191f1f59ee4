import type { ReactElement } from 'react';

import { DailyTotalScreen } from '@/components/health/activity/DailyTotalScreen';

export default function ActiveEnergyScreen(): ReactElement {
  return <DailyTotalScreen type="activeEnergy" />;
}
