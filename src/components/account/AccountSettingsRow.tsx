import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/hooks/account/useAccount';
import { useSyncSummary } from '@/hooks/account/useSync';

import { SYNC_STATE_STYLES } from './syncStateStyles';

function AccountRow({ badge, subtitle }: { badge: ReactElement; subtitle: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={badge}
      title={t('account.title')}
      subtitle={subtitle}
      hasChevron
      onPress={() => router.navigate('/account')}
    />
  );
}

function SignedInRow(): ReactElement {
  const { t } = useTranslation();
  const { state } = useSyncSummary();
  return (
    <AccountRow
      badge={<IconBadge {...SYNC_STATE_STYLES[state]} />}
      subtitle={t(`account.states.${state}.title`)}
    />
  );
}

export function AccountSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  if (account) return <SignedInRow />;
  return (
    <AccountRow
      badge={<IconBadge icon="person" color="calories" />}
      subtitle={t('account.settingsHint')}
    />
  );
}
