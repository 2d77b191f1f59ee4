import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useHealthStores } from '@/context/health';
import { EXPORT_AREAS, type ExportArea } from '@/domain/export/formats';
import { useAreaRowCount } from '@/hooks/export/useExport';
import { useFormatter } from '@/hooks/useFormatter';

const AREA_STYLES = {
  nutrition: { icon: 'restaurant', color: 'calories' },
  health: { icon: 'heart', color: 'training' },
  finance: { icon: 'wallet', color: 'body' },
  goals: { icon: 'flag', color: 'steps' },
  plan: { icon: 'calendar', color: 'water' },
  settings: { icon: 'settings', color: 'muted' },
} as const;

function AreaRow({ area }: { area: ExportArea }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <ListRow
      leading={<IconBadge {...AREA_STYLES[area]} />}
      title={t(`dataExport.areas.${area}`)}
      value={formatNumber(useAreaRowCount(area))}
      valueColor="muted"
    />
  );
}

export function ExportContents(): ReactElement {
  const { t } = useTranslation();
  const { cache } = useHealthStores();
  return (
    <>
      {!cache && <Notice tone="warning" message={t('dataExport.healthUnavailable')} />}
      <Card padding="rows">
        <DividedList>
          {EXPORT_AREAS.map((area) => (
            <AreaRow key={area} area={area} />
          ))}
        </DividedList>
      </Card>
    </>
  );
}
