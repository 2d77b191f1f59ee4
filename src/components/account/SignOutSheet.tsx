import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncClient } from '@/context/sync';
import { signOut } from '@/sync/session';

import { RequestSheet } from './RequestSheet';
import { UnpushedChangesNotice } from './UnpushedChangesNotice';

export function SignOutSheet(): ReactElement {
  const { t } = useTranslation();
  const sync = useSyncClient();
  return (
    <RequestSheet
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.signOut.action')}
      variant="primary"
      onConfirm={() => signOut(sync)}
    >
      <UnpushedChangesNotice />
    </RequestSheet>
  );
}
