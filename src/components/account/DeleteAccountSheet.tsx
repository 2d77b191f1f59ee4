import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation/goBack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSyncClient } from '@/context/sync';
import { useShowToast } from '@/context/toast';
import { useEraseData } from '@/hooks/account/useEraseData';
import { deleteLinkedAccount } from '@/sync/session';

import { RequestSheet } from './RequestSheet';

export function DeleteAccountSheet({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const sync = useSyncClient();
  const showToast = useShowToast();
  const eraseData = useEraseData();
  const [shouldEraseData, setShouldEraseData] = useState(false);

  async function deleteAccount(): Promise<void> {
    await deleteLinkedAccount(sync);
    showToast({ message: t('account.deletion.done') });
    if (!shouldEraseData) return;
    // The account screen is reachable before onboarding too, so it would stay open.
    goBack();
    eraseData();
  }

  return (
    <RequestSheet
      title={t('account.deletion.title')}
      message={t('account.deletion.message', { email })}
      confirmLabel={t('account.deletion.confirm')}
      variant="danger"
      onConfirm={deleteAccount}
    >
      <SwitchRow
        title={t('account.deletion.eraseLocalData')}
        subtitle={t(`account.deletion.${shouldEraseData ? 'localDataGoes' : 'localDataStays'}`)}
        value={shouldEraseData}
        onChange={setShouldEraseData}
      />
    </RequestSheet>
  );
}
