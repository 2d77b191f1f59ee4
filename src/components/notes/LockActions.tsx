import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ConfirmSheet } from '@/components/ui/sheets/ConfirmSheet';
import { useNotesLockState, useNotesSession } from '@/context/notes';
import { useServices } from '@/context/services';
import { useSheets } from '@/context/sheets';
import { useUnlockNotes } from '@/hooks/notes/useNotesLock';

const UNLOCK_ICONS = {
  faceId: 'scan',
  touchId: 'finger-print',
  face: 'scan',
  fingerprint: 'finger-print',
  biometrics: 'finger-print',
  passcode: 'keypad',
  unknown: 'lock-open',
} as const;

function ResetButton(): ReactElement {
  const { t } = useTranslation();
  const { lock } = useNotesSession();
  const { openSheet } = useSheets();
  const sheet = (
    <ConfirmSheet
      title={t('notes.resetTitle')}
      message={t('notes.resetMessage')}
      confirmLabel={t('notes.resetConfirm')}
      onConfirm={() => void lock.resetNotes()}
    />
  );
  return <Button variant="danger" label={t('notes.reset')} onPress={() => openSheet(sheet)} />;
}

export function LockActions(): ReactElement | null {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const { status, unlockMethod } = useNotesLockState();
  const unlockNotes = useUnlockNotes();
  const method = unlockMethod ?? 'unknown';

  switch (status) {
    case 'cipherMissing':
      return null;
    case 'passcodeMissing':
      return <Button label={t('common.openSettings')} onPress={systemUi.openSettings} />;
    case 'keyMissing':
    case 'openFailed':
      return (
        <>
          <Button label={t('common.retry')} onPress={unlockNotes} />
          <ResetButton />
        </>
      );
    default:
      return (
        <>
          {status === 'authenticationFailed' && (
            <Notice tone="warning" message={t('notes.authenticationFailed')} />
          )}
          <Button
            icon={UNLOCK_ICONS[method]}
            label={t(`notes.unlockWith.${method}`)}
            isLoading={status === 'authenticating' || status === 'opening'}
            onPress={unlockNotes}
          />
        </>
      );
  }
}
