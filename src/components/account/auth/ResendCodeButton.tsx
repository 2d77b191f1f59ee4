import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { requestCode, type CodePurpose } from '@/api/account';
import type { ApiClient } from '@/api/client';
import { FailureNotice } from '@/components/account/FailureNotice';
import { Button } from '@/components/ui/Button';
import { useAppearance } from '@/context/appearance';
import { useShowToast } from '@/context/toast';
import { useAccountRequest } from '@/hooks/account/useAccountRequest';

interface Props {
  email: string;
  purpose: CodePurpose;
}

export function ResendCodeButton({ email, purpose }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useAppearance();
  const showToast = useShowToast();
  const { runRequest, isPending, failure } = useAccountRequest();

  async function resendCode(client: ApiClient): Promise<void> {
    await requestCode(client, { email, purpose, language });
    showToast({ message: t('account.form.codeResent') });
  }

  return (
    <>
      <Button
        variant="plain"
        shape="medium"
        label={t('account.form.resendCode')}
        isLoading={isPending}
        onPress={() => void runRequest(resendCode)}
      />
      {failure && <FailureNotice message={failure.message} />}
    </>
  );
}
