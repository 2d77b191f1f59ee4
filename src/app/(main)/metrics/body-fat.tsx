import type { ReactElement } from 'react';

import { BodyScreen } from '@/components/health/body/BodyScreen';

export default function BodyFatScreen(): ReactElement {
  return <BodyScreen type="bodyFat" />;
}
