import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { useSheets } from '@/context/sheets';

import { BackupScopeCard } from './BackupScopeCard';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { RejectionsCard } from './RejectionsCard';
import { SettingsChoiceCard } from './SettingsChoiceCard';
import { SignOutSheet } from './SignOutSheet';
import { SyncStatusCard } from './SyncStatusCard';

export function SignedInScreen({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  return (
    <Screen header={<ScreenHeader title={t('account.title')} />}>
      <SettingsChoiceCard />
      <SyncStatusCard email={email} />
      <RejectionsCard />
      <BackupScopeCard />
      <Card padding="rows">
        <DividedList>
          <ListRow
            leading={<IconBadge icon="log-out" />}
            title={t('account.signOut.action')}
            onPress={() => openSheet(<SignOutSheet />)}
          />
          <ListRow
            leading={<IconBadge icon="trash" color="danger" />}
            title={t('account.deletion.action')}
            titleColor="danger"
            onPress={() => openSheet(<DeleteAccountSheet email={email} />)}
          />
        </DividedList>
      </Card>
    </Screen>
  );
}
