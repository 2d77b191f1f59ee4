import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ApiClient } from '@/api/client';
import { classifyFailure, getRetryAfterMinutes, type RequestFailure } from '@/api/failures';
import { useSyncClient } from '@/context/sync';
import { useFormatter } from '@/hooks/useFormatter';
import { createSyncApiClient } from '@/sync/apiClient';

type Request = (client: ApiClient) => Promise<void>;

export interface AccountRequest {
  /** Resolves to whether `request` succeeded. */
  runRequest: (request: Request) => Promise<boolean>;
  isPending: boolean;
  failure: { kind: RequestFailure; message: string } | null;
  clearFailure: () => void;
}

export function useAccountRequest(): AccountRequest {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const sync = useSyncClient();
  const { mutateAsync, isPending, error, reset } = useMutation({
    mutationFn: (request: Request) => request(createSyncApiClient(sync)),
    onError: (cause) => {
      if (classifyFailure(cause) === 'unexpected') sync.crashReporter.reportError(cause);
    },
    // A request holds the password.
    gcTime: 0,
  });

  function describeFailure(cause: Error): AccountRequest['failure'] {
    const kind = classifyFailure(cause);
    const duration = formatDuration(getRetryAfterMinutes(cause));
    return { kind, message: t(`account.failures.${kind}`, { duration }) };
  }

  return {
    runRequest: (request) =>
      mutateAsync(request).then(
        () => true,
        () => false,
      ),
    isPending,
    failure: error && describeFailure(error),
    clearFailure: () => {
      if (error) reset();
    },
  };
}
