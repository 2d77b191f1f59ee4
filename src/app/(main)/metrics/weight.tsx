import type { ReactElement } from 'react';

import { BodyScreen } from '@/components/health/body/BodyScreen';

export default function WeightScreen(): ReactElement {
  return <BodyScreen type="weight" />;
}
