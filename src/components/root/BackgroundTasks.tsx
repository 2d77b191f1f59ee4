import { useGeneratedFinanceRows } from '@/hooks/finance/useGeneratedFinanceRows';
import { useAutomaticHealthRefresh } from '@/hooks/health/useAutomaticHealthRefresh';
import { useReminderScheduling } from '@/hooks/reminders/useReminderScheduling';
import { useNavigationBreadcrumbs } from '@/hooks/useNavigationBreadcrumbs';
import { useWatchConnection } from '@/hooks/watch/useWatchConnection';

/** Work that runs on every screen after onboarding. It renders nothing, so no screen re-renders with it. */
export function BackgroundTasks(): null {
  useGeneratedFinanceRows();
  useAutomaticHealthRefresh();
  useReminderScheduling();
  useWatchConnection();
  useNavigationBreadcrumbs();
  return null;
}
