import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { requestCode } from '@/api/account';
import { AuthScreen } from '@/components/account/auth/AuthScreen';
import { CredentialFields } from '@/components/account/auth/CredentialFields';
import { Button } from '@/components/ui/Button';
import { useAppearance } from '@/context/appearance';
import { useSignInFlow } from '@/context/signInFlow';
import { signUpSchema } from '@/domain/account';
import { useAccountForm } from '@/hooks/account/useAccountForm';

export default function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useAppearance();
  const { draft, setDraft } = useSignInFlow();
  const form = useAccountForm({
    defaultValues: draft,
    schema: signUpSchema,
    onSubmit: async (client, credentials) => {
      await requestCode(client, { email: credentials.email, purpose: 'sign-up', language });
      setDraft(credentials);
    },
    onAccepted: () => router.navigate('/account/confirm-email'),
  });

  function switchToSignIn(): void {
    setDraft(form.values);
    router.replace('/account/sign-in');
  }

  return (
    <AuthScreen
      title={t('account.signUp')}
      message={t('account.form.signUpMessage')}
      submitLabel={t('account.form.sendCode')}
      form={form}
    >
      <CredentialFields form={form} isNewPassword />
      <Button
        variant="plain"
        shape="medium"
        label={t('account.form.switchToSignIn')}
        onPress={switchToSignIn}
      />
    </AuthScreen>
  );
}
