import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { METRIC_STYLES } from '@/constants/metrics';
import { useToday } from '@/context/selectedDate';
import { useSheets } from '@/context/sheets';
import { toTargetsInput } from '@/domain/targets';
import { useProfile } from '@/hooks/settings/useProfile';
import { useTargets } from '@/hooks/settings/useTargets';
import { useFormatter } from '@/hooks/useFormatter';

import { listTargetFields } from './targetFields';
import { TargetsSheet } from './TargetsSheet';

export function TargetsCard(): ReactElement {
  const { t } = useTranslation();
  const { unitVolume } = useProfile();
  const { formatNumber } = useFormatter();
  const { openSheet } = useSheets();
  const values = toTargetsInput(useTargets(useToday()), unitVolume);
  return (
    <Card padding="rows">
      <DividedList>
        {listTargetFields(unitVolume).map(({ name, metric, unit }) => (
          <ListRow
            key={name}
            leading={<IconBadge {...METRIC_STYLES[metric]} />}
            title={t(`metrics.names.${metric}`)}
            value={formatNumber(values[name], 1)}
            unit={unit}
            hasChevron
            onPress={() => openSheet(<TargetsSheet focusedName={name} />)}
          />
        ))}
      </DividedList>
    </Card>
  );
}
