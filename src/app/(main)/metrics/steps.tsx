import type { ReactElement } from 'react';

import { DailyTotalScreen } from '@/components/health/activity/DailyTotalScreen';

export default function StepsScreen(): ReactElement {
  return <DailyTotalScreen type="steps" />;
}
