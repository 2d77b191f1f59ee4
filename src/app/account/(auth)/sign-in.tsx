import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { signIn } from '@/api/account';
import { AuthScreen } from '@/components/account/auth/AuthScreen';
import { CredentialFields } from '@/components/account/auth/CredentialFields';
import { Button } from '@/components/ui/Button';
import { useSignInFlow } from '@/context/signInFlow';
import { signInSchema } from '@/domain/account';
import { useAccountForm } from '@/hooks/account/useAccountForm';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { draft, setDraft, completeSignIn } = useSignInFlow();
  const form = useAccountForm({
    defaultValues: draft,
    schema: signInSchema,
    onSubmit: async (client, credentials) => completeSignIn(await signIn(client, credentials)),
  });

  function openPasswordReset(): void {
    setDraft(form.values);
    router.navigate('/account/forgot-password');
  }

  function switchToSignUp(): void {
    setDraft(form.values);
    router.replace('/account/sign-up');
  }

  return (
    <AuthScreen
      title={t('account.signIn')}
      message={t('account.form.signInMessage')}
      submitLabel={t('account.signIn')}
      form={form}
    >
      <CredentialFields form={form} />
      <View>
        <Button
          variant="plain"
          shape="medium"
          label={t('account.form.forgotPassword')}
          onPress={openPasswordReset}
        />
        <Button
          variant="plain"
          shape="medium"
          label={t('account.form.switchToSignUp')}
          onPress={switchToSignUp}
        />
      </View>
    </AuthScreen>
  );
}
