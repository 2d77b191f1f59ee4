import { useTranslation } from 'react-i18next';

import { useHealthConnection } from '@/context/health';
import { useServices } from '@/context/services';
import { useSyncClient } from '@/context/sync';
import { useShowToast } from '@/context/toast';
import { eraseNotes } from '@/storage/notes/eraseNotes';
import { eraseMainDatabase } from '@/storage/sync/erase';
import { signOut } from '@/sync/session';

/** Returns the app to a fresh install, which shows onboarding. The server's data stays. */
export function useEraseData(): () => void {
  const { t } = useTranslation();
  const services = useServices();
  const sync = useSyncClient();
  const healthConnection = useHealthConnection();
  const showToast = useShowToast();

  async function eraseData(): Promise<void> {
    try {
      await signOut(sync);
      await eraseNotes(services);
      for (const { id } of await services.notifier.listPending())
        await services.notifier.cancel(id);
      healthConnection.disconnectPlatform();
      // Last, so that after any failure the user is still in Settings and can try again.
      eraseMainDatabase(sync.store);
      showToast({ message: t('account.erase.done') });
    } catch (error) {
      services.crashReporter.reportError(error);
      showToast({ message: t('account.erase.failed') });
    }
  }

  return () => void eraseData();
}
