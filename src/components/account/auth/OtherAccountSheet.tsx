import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnpushedChangesNotice } from '@/components/account/UnpushedChangesNotice';
import { DividedList } from '@/components/ui/DividedList';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { ConfirmSheet } from '@/components/ui/sheets/ConfirmSheet';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { Text } from '@/components/ui/Text';
import { useCurrentSheet, useSheets } from '@/context/sheets';
import type { LocalEntriesAction } from '@/sync/session';

interface Props {
  email: string;
  previousEmail: string;
  /** Receives null when the user closes the sheet. */
  onChoose: (action: LocalEntriesAction | null) => void;
}

export function OtherAccountSheet({ email, previousEmail, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const { closeSheet } = useCurrentSheet();

  function chooseAction(action: LocalEntriesAction | null): void {
    closeSheet();
    onChoose(action);
  }

  function confirmErase(): void {
    openSheet(
      <ConfirmSheet
        title={t('account.otherAccount.confirmTitle')}
        message={t('account.otherAccount.confirmMessage', { previousEmail })}
        confirmLabel={t('account.otherAccount.confirm')}
        onConfirm={() => chooseAction('erase')}
      >
        <UnpushedChangesNotice />
      </ConfirmSheet>,
    );
  }

  return (
    <Sheet title={t('account.otherAccount.title')} onRequestClose={() => chooseAction(null)}>
      <Text color="muted">{t('account.otherAccount.message', { email, previousEmail })}</Text>
      <DividedList>
        <ListRow
          leading={<IconBadge icon="cloud-upload" color="calories" />}
          title={t('account.otherAccount.addTitle')}
          subtitle={t('account.otherAccount.addMessage')}
          hasChevron
          onPress={() => chooseAction('keep')}
        />
        <ListRow
          leading={<IconBadge icon="cloud-download" color="water" />}
          title={t('account.otherAccount.replaceTitle')}
          subtitle={t('account.otherAccount.replaceMessage')}
          hasChevron
          onPress={confirmErase}
        />
      </DividedList>
    </Sheet>
  );
}
