import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { requestCode } from '@/api/account';
import { AuthScreen } from '@/components/account/auth/AuthScreen';
import { EmailField } from '@/components/account/auth/EmailField';
import { useAppearance } from '@/context/appearance';
import { useSignInFlow } from '@/context/signInFlow';
import { emailSchema } from '@/domain/account';
import { useAccountForm } from '@/hooks/account/useAccountForm';

export default function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useAppearance();
  const { draft, setDraft } = useSignInFlow();
  const form = useAccountForm({
    defaultValues: { email: draft.email },
    schema: emailSchema,
    onSubmit: async (client, { email }) => {
      await requestCode(client, { email, purpose: 'password-reset', language });
      setDraft({ email, password: '' });
    },
    onAccepted: () => router.navigate('/account/reset-password'),
  });

  return (
    <AuthScreen
      title={t('account.form.forgotPassword')}
      message={t('account.form.forgotPasswordMessage')}
      submitLabel={t('account.form.sendCode')}
      form={form}
    >
      <EmailField
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submit}
        {...form.getFieldProps('email')}
      />
    </AuthScreen>
  );
}
