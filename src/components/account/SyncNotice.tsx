import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/hooks/account/useAccount';
import { useSyncSummary } from '@/hooks/account/useSync';

import { SYNC_STATE_STYLES } from './syncStateStyles';

const ACTION_STATES = ['expired', 'upgradeRequired', 'settingsDiffer', 'rejected'] as const;

function RequiredActionCard(): ReactElement | null {
  const { t } = useTranslation();
  const summary = useSyncSummary();
  const state = ACTION_STATES.find((actionState) => actionState === summary.state);
  if (!state) return null;
  return (
    <Card padding="rows">
      <ListRow
        leading={<IconBadge {...SYNC_STATE_STYLES[state]} />}
        title={t(`account.states.${state}.title`)}
        subtitle={t(`account.requiredActions.${state}`)}
        hasChevron
        onPress={() => router.navigate(state === 'expired' ? '/account/sign-in' : '/account')}
      />
    </Card>
  );
}

/** Appears only when sync needs the user. Being offline or a failing server does not. */
export function SyncNotice(): ReactElement | null {
  const account = useAccount();
  return account && <RequiredActionCard />;
}
