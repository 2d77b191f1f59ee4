import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { useNotesLockState } from '@/context/notes';

import { LockActions } from './LockActions';

const PROBLEM_ICONS = {
  passcodeMissing: 'keypad',
  keyMissing: 'key',
  cipherMissing: 'shield',
  openFailed: 'alert-circle',
} as const;

function isProblem(status: string): status is keyof typeof PROBLEM_ICONS {
  return status in PROBLEM_ICONS;
}

export function LockScreen({ onLeave }: { onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  const { status } = useNotesLockState();
  return (
    <Screen
      header={<ScreenHeader title={t('notes.title')} onBack={onLeave} />}
      footer={<LockActions />}
    >
      {isProblem(status) ? (
        <EmptyState
          size="screen"
          icon={PROBLEM_ICONS[status]}
          color="warning"
          title={t(`notes.problems.${status}.title`)}
          message={t(`notes.problems.${status}.message`)}
        />
      ) : (
        <EmptyState
          size="screen"
          icon="lock-closed"
          title={t('notes.lockedTitle')}
          message={t('notes.lockedMessage')}
        />
      )}
    </Screen>
  );
}
