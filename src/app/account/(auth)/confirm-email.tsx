import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signUp } from '@/api/account';
import { AuthScreen } from '@/components/account/auth/AuthScreen';
import { CodeField } from '@/components/account/auth/CodeField';
import { ResendCodeButton } from '@/components/account/auth/ResendCodeButton';
import { useSignInFlow } from '@/context/signInFlow';
import { codeSchema } from '@/domain/account';
import { useAccountForm } from '@/hooks/account/useAccountForm';

export default function ConfirmEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const { draft, completeSignIn } = useSignInFlow();
  const form = useAccountForm({
    defaultValues: { code: '' },
    schema: codeSchema,
    onSubmit: async (client, { code }) => completeSignIn(await signUp(client, { ...draft, code })),
  });

  if (!draft.email || !draft.password) return <Redirect href="/account/sign-up" />;
  return (
    <AuthScreen
      title={t('account.form.codeTitle')}
      message={t('account.form.codeMessage', { email: draft.email })}
      submitLabel={t('account.signUp')}
      form={form}
    >
      <CodeField {...form.getFieldProps('code')} onComplete={form.submit} />
      <ResendCodeButton email={draft.email} purpose="sign-up" />
    </AuthScreen>
  );
}
