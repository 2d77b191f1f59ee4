import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { CREDITS } from '@/constants/credits';
import { useServices } from '@/context/services';

export default function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  return (
    <Screen header={<ScreenHeader title={t('settings.credits')} />}>
      <Card padding="rows">
        <DividedList>
          {CREDITS.map(({ subject, name, url }) => (
            <ListRow
              key={subject}
              title={name}
              subtitle={t(`settings.creditDetails.${subject}`)}
              trailing={<Icon name="open-outline" size={18} color="muted" />}
              onPress={() => systemUi.openUrl(url)}
            />
          ))}
        </DividedList>
      </Card>
    </Screen>
  );
}
