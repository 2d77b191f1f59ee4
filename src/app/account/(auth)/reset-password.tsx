import { Redirect } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { resetPassword } from '@/api/account';
import { AuthScreen } from '@/components/account/auth/AuthScreen';
import { CodeField } from '@/components/account/auth/CodeField';
import { PasswordField } from '@/components/account/auth/PasswordField';
import { ResendCodeButton } from '@/components/account/auth/ResendCodeButton';
import { useSignInFlow } from '@/context/signInFlow';
import { passwordResetSchema } from '@/domain/account';
import { useAccountForm } from '@/hooks/account/useAccountForm';

export default function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { draft, completeSignIn } = useSignInFlow();
  const { email } = draft;
  const passwordInput = useRef<TextInput>(null);
  const form = useAccountForm({
    defaultValues: { code: '', password: '' },
    schema: passwordResetSchema,
    onSubmit: async (client, fields) =>
      completeSignIn(await resetPassword(client, { ...fields, email })),
  });

  if (!email) return <Redirect href="/account/forgot-password" />;
  return (
    <AuthScreen
      title={t('account.form.codeTitle')}
      message={t('account.form.codeMessage', { email })}
      submitLabel={t('account.form.savePassword')}
      form={form}
    >
      <CodeField
        {...form.getFieldProps('code')}
        onComplete={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        label={t('account.form.newPassword')}
        isNewPassword
        onSubmitEditing={form.submit}
        {...form.getFieldProps('password')}
      />
      <ResendCodeButton email={email} purpose="password-reset" />
    </AuthScreen>
  );
}
