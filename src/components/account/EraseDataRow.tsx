import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ConfirmSheet } from '@/components/ui/sheets/ConfirmSheet';
import { useSheets } from '@/context/sheets';
import { useAccount } from '@/hooks/account/useAccount';
import { useEraseData } from '@/hooks/account/useEraseData';

import { UnpushedChangesNotice } from './UnpushedChangesNotice';

function EraseDataSheet(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const eraseData = useEraseData();
  return (
    <ConfirmSheet
      title={t('account.erase.title')}
      message={t('account.erase.message')}
      confirmLabel={t('account.erase.confirm')}
      onConfirm={eraseData}
    >
      {account && (
        <>
          <UnpushedChangesNotice />
          <Notice icon="cloud-done" message={t('account.erase.backupStays')} />
        </>
      )}
    </ConfirmSheet>
  );
}

export function EraseDataRow(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  return (
    <ListRow
      title={t('account.erase.action')}
      titleColor="danger"
      leading={<IconBadge icon="trash" color="danger" />}
      onPress={() => openSheet(<EraseDataSheet />)}
    />
  );
}
